import type { ErrorCode, Failure, FailureCause } from '@menu-calories/core';
import type { z } from 'zod';

const MESSAGES: Record<ErrorCode, string> = {
  no_menu_found: 'Couldn’t read a menu in this picture.',
  no_food_found: 'Couldn’t find food in this picture.',
  invalid_request: 'The request is not valid.',
  unauthorized: 'Send the install id as "Authorization: Bearer <uuid>".',
  quota_exhausted: 'No analyses are left.',
  billing_disabled: 'This server does not accept purchases.',
  not_found: 'Not found.',
  cancelled: 'This analysis was cancelled. Retry with a new id.',
  already_used: 'Already used for this menu.',
  expired: 'This result is no longer on the server, which keeps one for a year. Scan the menu again.',
  image_too_large: 'An image may have at most 1,500,000 bytes and 16 megapixels.',
  unreadable_image: 'This file is not a readable image.',
  rate_limited: 'Too many requests. Try again in a minute.',
  busy: 'The server is busy. Try again in a moment.',
  meal_model_unavailable: 'Meal photos are not available on this server right now. Menus still work.',
  server_error: 'Something went wrong on the server. Try again.',
};

interface RefusalDetails {
  message?: string;
  cause?: FailureCause;
  /** Where the code's usual HTTP status does not fit. */
  status?: number;
  retryAfterSeconds?: number;
}

/** An expected "no", whose message is written for the caller. */
export class Refusal extends Error {
  readonly failure: Failure;

  constructor(
    errorCode: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(details.message ?? MESSAGES[errorCode]);
    this.failure = { status: 'failed', errorCode, message: this.message, cause: details.cause };
  }
}

export function describeIssues(error: z.ZodError): string {
  return error.issues.map(({ path, message }) => (path.length ? `${String(path[0])}: ${message}` : message)).join('; ');
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal('invalid_request', { message: describeIssues(parsed.error) });
  return parsed.data;
}
