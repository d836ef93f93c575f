import cors from '@fastify/cors';
import { createServer, type ServerDependencies } from '../../server/src/createServer';
import { parseServerSettings, type ServerSettings } from '../../server/src/settings';
import { startServer } from '../../server/src/startServer';

/** Listens on every interface, for a phone, and allows any origin, for the browser preview. */
export async function serveOnLocalNetwork(
  createDependencies: (settings: ServerSettings) => Promise<ServerDependencies>,
): Promise<void> {
  const settings = parseServerSettings({ ...process.env, HOST: process.env.HOST || '0.0.0.0' });
  const server = createServer(await createDependencies(settings));
  server.register(cors);
  await startServer(server, settings);
}
