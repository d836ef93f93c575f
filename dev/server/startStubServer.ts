import { createStubDependencies, parseStubFaults } from './createStubDependencies';
import { serveOnLocalNetwork } from './serveOnLocalNetwork';

const faults = parseStubFaults(process.env.STUB_FAULTS);

void serveOnLocalNetwork(async (settings) => createStubDependencies(settings, faults));
