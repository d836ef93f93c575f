import { createStubDependencies, parseStubFaults } from './createStubDependencies';
import { serveOnLocalNetwork } from './serveOnLocalNetwork';

const faults = parseStubFaults(process.env.STUB_FAULTS);

void serveOnLocalNetwork((settings) => createStubDependencies(settings, faults));
