import { createDependencies } from '../../server/src/createDependencies';
import { serveOnLocalNetwork } from './serveOnLocalNetwork';
import { standInLanguageModel } from './standInLanguageModel';

void serveOnLocalNetwork(async (settings) => {
  const dependencies = await createDependencies(settings);
  return { ...dependencies, languageModel: dependencies.languageModel ?? standInLanguageModel };
});
