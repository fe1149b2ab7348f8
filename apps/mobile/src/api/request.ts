import { failureSchema, type Failure } from '@menu-calories/core';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { getInstallId } from '../device/installId';
import { apiAddress } from './address';

const MESSAGES = {
  offline: 'Needs connection. The server could not be reached.',
  timeout: 'The server took too long to answer.',
  cancelled: 'Cancelled.',
  server: 'Something went wrong on our side. Try again.',
  identity: 'This phone’s secure storage could not be read. Unlock or restart the phone and try again.',
  refused: 'The server refused the request.',
};

/** `refused` is the server's last word on a request. After any other kind, the same request may succeed later. */
export class ApiError extends Error {
  constructor(
    readonly kind: keyof typeof MESSAGES,
    readonly failure?: Failure,
  ) {
    super(failure && failure.errorCode !== 'server_error' ? failure.message : MESSAGES[kind]);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError(error)) return new ApiError('server');
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const { status, data } = error.response;
  if (status === 408) return new ApiError('timeout');
  // Only our own error body counts as a refusal. A captive portal's 403 or a proxy's 404 must not empty the outbox.
  const failure = failureSchema.safeParse(data).data;
  return new ApiError(failure && status < 500 && status !== 429 ? 'refused' : 'server', failure);
}

// React Native's fetch rejects the `{ uri }` parts of a multipart upload.
export const http = create({ adapter: 'xhr', timeout: 15_000, transitional: { clarifyTimeoutError: true } });

/** One call as this install, with its answer checked against the contract. Rejects with `ApiError` only. */
export async function request<T>(config: AxiosRequestConfig, schema: z.ZodType<T>): Promise<T> {
  const installId = await getInstallId().catch(() => Promise.reject(new ApiError('identity')));
  try {
    const headers = { ...config.headers, Authorization: `Bearer ${installId}` };
    const { data } = await http.request({ ...config, baseURL: apiAddress(), headers });
    return schema.parse(data);
  } catch (error) {
    throw toApiError(error);
  }
}
