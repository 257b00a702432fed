import { readConfig } from './config.js';
import type { Dependencies } from './dependencies.js';
import { createMediaStorage } from './integrations/media/index.js';
import { createTextRecognizer } from './integrations/ocr/index.js';
import { createSignInIntegrations } from './integrations/sign-in/index.js';
import { createLogger } from './logger.js';
import { createMenuReader } from './modules/menu-reading/menu-reader.js';
import { createWebFetcher } from './integrations/web-fetcher/index.js';

/** The production integrations, configured from `environment`. */
export function createDependencies(
  environment: NodeJS.ProcessEnv,
): Dependencies {
  const config = readConfig(environment);
  const textRecognizer = createTextRecognizer();
  return {
    config,
    logger: createLogger(config.logLevel),
    signIn: createSignInIntegrations(environment, config.publicUrl),
    mediaStorage: createMediaStorage(config.mediaDirectory),
    textRecognizer,
    menuReader: createMenuReader(textRecognizer),
    webFetcher: createWebFetcher(config),
  };
}
