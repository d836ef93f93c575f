import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from './settings';

/** Listens until a signal or an uncaught error, then gives open requests 10 s to finish. */
export async function startServer(
  server: FastifyInstance,
  settings: ServerSettings,
): Promise<void> {
  closeWithGrace({ logger: server.log }, async ({ err: error }) => {
    if (error) {
      server.log.fatal(error);
    }
    await server.close();
  });
  await server.listen({
    host: settings.HOST,
    port: settings.PORT,
    listenTextResolver: (address) => `listening on port ${new URL(address).port}`,
  });
}
