import type { Logger } from 'pino';
import type { CodeSender } from '../../src/integrations/sign-in/types.js';

export interface SentCode {
  address: string;
  code: string;
}

/** Logs each code instead of delivering it. */
export class LoggingCodeSender implements CodeSender {
  private readonly sentCodes: SentCode[] = [];

  constructor(private readonly logger: Logger) {}

  sendCode(address: string, code: string): Promise<void> {
    this.sentCodes.push({ address, code });
    this.logger.info(`Sign-in code for ${address}: ${code}`);
    return Promise.resolve();
  }

  /** The newest code sent to `address`, or to anyone when it is omitted. */
  findLatestCode(address?: string): SentCode | undefined {
    return this.sentCodes.findLast(
      sent => address === undefined || sent.address === address,
    );
  }
}
