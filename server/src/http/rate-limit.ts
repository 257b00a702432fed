import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { sequelize } from '../database/connection.js';
import { ApiError } from './api-error.js';

export class RateLimitError extends ApiError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super(
      429,
      'rate_limited',
      `Rate limit "${limitName}" exceeded; retry after ${retryAfterSeconds} seconds`,
    );
  }
}

export interface RateLimit {
  /** Counts `points` against `key`, and throws a `RateLimitError` past the limit. Call it outside a transaction. */
  consume(key: string, points?: number): Promise<void>;
  /** Like `consume`, but runs `operation` and returns the points if it or the limit rejects the request. */
  consumeOnSuccess<Result>(
    key: string,
    points: number,
    operation: () => Promise<Result>,
  ): Promise<Result>;
}

/** A fixed-window limit, counted in PostgreSQL so that all processes share it. */
export function defineRateLimit(options: {
  name: string;
  points: number;
  durationSeconds: number;
}): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: options.name,
    points: options.points,
    duration: options.durationSeconds,
  });
  async function consume(key: string, points = 1) {
    try {
      await limiter.consume(key, points);
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new RateLimitError(options.name, Math.ceil(error.msBeforeNext / 1000))
        : error;
    }
  }

  return {
    consume,
    async consumeOnSuccess(key, points, operation) {
      try {
        await consume(key, points);
        return await operation();
      } catch (error) {
        if (error instanceof ApiError) await limiter.reward(key, points);
        throw error;
      }
    },
  };
}

/** The rate-limit key of a guest. An IPv6 client can pick any address of its /64 network, so that counts as one. */
export function getNetworkKey(ipAddress = ''): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
