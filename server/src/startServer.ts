import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from './settings';

/** Listens until a signal or an uncaught error, then gives open requests 10 s to finish. */
export async function startServer(
  server: FastifyInstance,
  settings: ServerSettings,
): Promise<void> {
  server.addHook('onSend', async (_request, reply) => {
    // A connection that is kept alive after its last response would hold up the shutdown.
    if (!server.server.listening) {
      reply.header('Connection', 'close');
    }
  });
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
