import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { MediaStorage } from './integrations/media/index.js';
import type { TextRecognizer } from './integrations/ocr/index.js';
import type { SignInIntegrations } from './integrations/sign-in/index.js';
import type { WebFetcher } from './integrations/web-fetcher/index.js';
import type { MenuReader } from './modules/menu-reading/menu-reader.js';

/** Everything that an entry point constructs and injects into the server. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  signIn: SignInIntegrations;
  mediaStorage: MediaStorage;
  textRecognizer: TextRecognizer;
  menuReader: MenuReader;
  webFetcher: WebFetcher;
}
