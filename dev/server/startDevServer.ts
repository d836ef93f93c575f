import { createDependencies } from '../../server/src/createDependencies';
import { serveOnLocalNetwork } from './serveOnLocalNetwork';
import { standInLanguageModel } from './standInLanguageModel';

void serveOnLocalNetwork((settings) => {
  const dependencies = createDependencies(settings);
  return { ...dependencies, languageModel: dependencies.languageModel ?? standInLanguageModel };
});
