import type { ErrorCode } from '@menu-calories/core';
import type { ErrorRequestHandler } from 'express';
import { Refusal } from '../services/refusal';

const STATUSES: Record<ErrorCode, number> = {
  no_menu_found: 200,
  no_food_found: 200,
  invalid_request: 400,
  unauthorized: 401,
  quota_exhausted: 402,
  billing_disabled: 403,
  not_found: 404,
  cancelled: 409,
  already_used: 409,
  expired: 410,
  image_too_large: 413,
  unreadable_image: 415,
  rate_limited: 429,
  server_error: 500,
  busy: 503,
  meal_model_unavailable: 503,
};

const RETRY_AFTER_SECONDS = 5;

function toRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  // Express marks a JSON body or a path that it cannot decode with a 4xx status.
  const status = (error as { status?: number } | undefined)?.status ?? 500;
  if (status < 500) return new Refusal('invalid_request', { message: 'The path or the JSON body cannot be read.' });
}

export const answerError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const expected = toRefusal(error);
  const { failure, details } = expected ?? new Refusal('server_error');
  const status = details.status ?? STATUSES[failure.errorCode];
  Object.assign(response.locals.logged, { errorCode: failure.errorCode, cause: failure.cause }, !expected && { error });
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (status === 429 || status === 503)
    response.set('Retry-After', String(details.retryAfterSeconds ?? RETRY_AFTER_SECONDS));
  response.status(status).json(failure);
};
