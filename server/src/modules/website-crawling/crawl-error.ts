export type CrawlFailure =
  'platform' | 'robots' | 'private_address' | 'unreachable' | 'unreadable';

/** One URL could not be read. The message is for the team. */
export class CrawlError extends Error {
  constructor(
    readonly failure: CrawlFailure,
    message: string,
    /** Whether the URL leads to nothing, as opposed to something that could not be read. */
    readonly isMissing = false,
  ) {
    super(message);
  }
}
