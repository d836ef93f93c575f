import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fastify, type RouteHandlerMethod } from 'fastify';
import type { SiteClientOptions } from '../../server/src/sites/createSiteClient';
import samples from './fixtures/samples.json';

export interface MockSites {
  /** Sends `https://host/path` to the mock as `/host/path`, so no real site is contacted. */
  fetch: SiteClientOptions['fetch'];
  requests: { url: string; userAgent: string | undefined }[];
  close: () => Promise<void>;
}

function getOriginalUrl(mockPath: string): string {
  return `https:/${mockPath.split('?')[0]}`;
}

const serveSample: RouteHandlerMethod = async (request, reply) => {
  const sample = samples.find(({ url }) => url === getOriginalUrl(request.url));
  if (!sample) {
    return reply.code(404).send();
  }
  const body = await readFile(path.join(__dirname, 'fixtures', sample.file));
  return reply.code(sample.httpStatus).type(sample.contentType).send(body);
};

/** Serves synthetic Lichess and Chess.com responses on a loopback port. */
export async function startMockSites(handleRequest = serveSample): Promise<MockSites> {
  const requests: MockSites['requests'] = [];
  const server = fastify({ forceCloseConnections: true });
  server.addHook('onRequest', async ({ url, headers }) => {
    requests.push({ url: getOriginalUrl(url), userAgent: headers['user-agent'] });
  });
  server.get('/*', handleRequest);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    fetch: (url, init) => fetch(`${origin}/${url.replace('https://', '')}`, init),
    requests,
    close: () => server.close(),
  };
}
