import type { ServerDependencies } from './createServer';
import { createLanguageModel } from './llm/createLanguageModel';
import { createScoresheetScanner } from './scan/createScoresheetScanner';
import type { ServerSettings } from './settings';
import { createGameFetcher } from './sites/createGameFetcher';
import { synthesizeWithFestival } from './speech/festival';

/** Creates the production adapters. */
export async function createDependencies(settings: ServerSettings): Promise<ServerDependencies> {
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model } = settings;
  return {
    settings,
    languageModel: baseUrl && model ? createLanguageModel({ baseUrl, model, fetch }) : null,
    synthesizeSpeech: synthesizeWithFestival,
    scoresheetScanner: await createScoresheetScanner(),
    gameFetcher: createGameFetcher({ fetch }),
    logStream: process.stdout,
  };
}
