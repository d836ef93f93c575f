import type { FastifyInstance } from 'fastify';
import { createServer, type ServerDependencies } from '../../server/src/createServer';
import { parseServerSettings } from '../../server/src/settings';
import { createStubDependencies } from '../server/createStubDependencies';

/** The real routes with canned adapters, default settings and a discarded log. */
export function createTestServer(overrides: Partial<ServerDependencies> = {}): FastifyInstance {
  return createServer({
    ...createStubDependencies(parseServerSettings({}), []),
    logStream: { write: () => undefined },
    ...overrides,
  });
}
