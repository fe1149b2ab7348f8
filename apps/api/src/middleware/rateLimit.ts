import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import type { RateConfig } from '../config/settings';
import { Refusal } from '../services/refusal';
import { hashId, type Store } from '../store/store';

/** The other calls are cheap and counted apart, so that a cancel gets through when uploads no longer do. */
const CALLS_PER_UPLOAD = 10;

/** One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return address.replace(/:\d+$/, '');
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, 8).join('.');
}

async function consume(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new Refusal('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)) });
  }
}

export function rateLimit(store: Store, config: RateConfig, scope: 'uploads' | 'calls'): RequestHandler {
  const perMinute = (name: string, uploads: number) =>
    store.createLimiter({
      keyPrefix: `${scope}-${name}`,
      points: scope === 'uploads' ? uploads : uploads * CALLS_PER_UPLOAD,
      duration: 60,
    });
  const byAddress = perMinute('address', config.uploadsPerAddress);
  const byInstall = perMinute('install', config.uploadsPerInstall);
  return async (request, response, next) => {
    // The address goes first, or a stream of made-up install ids would each leave a counter behind.
    await consume(byAddress, hashId(networkOf(request.ip)));
    await consume(byInstall, response.locals.installId);
    next();
  };
}
