import { createDependencies } from './createDependencies';
import { createServer } from './createServer';
import { parseServerSettings } from './settings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const settings = parseServerSettings(process.env);
  const server = createServer(await createDependencies(settings));
  await startServer(server, settings);
}

void main();
