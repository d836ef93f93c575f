import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { LanguageModel } from './llm/LanguageModel';
import { RequestError } from './RequestError';
import { coachingRoutes } from './routes/coachingRoutes';
import { diagnosticsRoute } from './routes/diagnosticsRoute';
import { importRoute } from './routes/importRoute';
import { scanRoute } from './routes/scanRoute';
import { speakRoute } from './routes/speakRoute';
import type { ScoresheetScanner } from './scan/ScoresheetScanner';
import { sendError } from './sendError';
import type { ServerSettings } from './settings';
import type { GameFetcher } from './sites/createGameFetcher';
import { limitSynthesis, type SpeechSynthesizer } from './speech/limitSynthesis';

const MAX_JSON_BODY_BYTES = 4096;
const UPLOAD_TIMEOUT_MS = 30_000;

export interface ServerDependencies {
  settings: ServerSettings;
  /** Null when no model is configured. */
  languageModel: LanguageModel | null;
  synthesizeSpeech: SpeechSynthesizer;
  scoresheetScanner: ScoresheetScanner;
  gameFetcher: GameFetcher;
  logStream: { write: (jsonLine: string) => void };
}

export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const { settings, languageModel, scoresheetScanner, gameFetcher } = dependencies;
  const server = Fastify({
    logger: { stream: dependencies.logStream, base: null },
    // Fastify's own request lines hold the client's IP address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new RequestError('routeNotFound', 'No route matches this method and path');
  });
  server.addHook('onResponse', async ({ log, routeOptions }, { statusCode, elapsedTime }) => {
    const durationMs = Math.round(elapsedTime);
    log.info({ route: routeOptions.url, statusCode, durationMs }, 'request completed');
  });

  server.get('/health', { logLevel: 'warn', config: { rateLimit: false } }, () => ({
    status: 'ok',
  }));
  server.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  server.register(coachingRoutes, { languageModel });
  server.register(speakRoute, {
    synthesizeSpeech: limitSynthesis(dependencies.synthesizeSpeech, settings.SPEECH_CONCURRENCY),
  });
  server.register(diagnosticsRoute);
  server.register(scanRoute, { scoresheetScanner });
  server.register(importRoute, { gameFetcher });
  return server;
}
