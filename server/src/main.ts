import { createDependencies } from './createDependencies';
import { createServer } from './createServer';
import { parseServerSettings } from './settings';
import { startServer } from './startServer';

const settings = parseServerSettings(process.env);

void startServer(createServer(createDependencies(settings)), settings);
