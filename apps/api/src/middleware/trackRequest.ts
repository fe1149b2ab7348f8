import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../services/refusal';

/** Writes one line for each request, under its route's pattern: a path holds ids, and an address is personal. */
export function trackRequest(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    const left = new AbortController();
    response.locals.left = left.signal;
    response.locals.logged = {};
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    response.once('close', () => {
      const answered = response.writableFinished;
      if (!answered) left.abort(new Refusal('cancelled'));
      const line = {
        method: request.method,
        route: request.route?.path,
        status: answered ? response.statusCode : undefined,
        ms: Math.round(performance.now() - started),
        ...response.locals.logged,
      };
      logger['error' in line ? 'error' : 'info'](line, answered ? 'answered' : 'caller left');
    });
    next();
  };
}
