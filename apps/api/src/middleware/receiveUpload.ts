import { IMAGE_LIMITS } from '@menu-calories/core';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import type { UploadLimits } from '../config/settings';
import { Refusal } from '../services/refusal';

const MAX_BODY_BYTES = IMAGE_LIMITS.pages * IMAGE_LIMITS.bytes + 50_000;

const parseForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: IMAGE_LIMITS.bytes, fields: 20, fieldSize: 200, fieldNestingDepth: 0, parts: 30 },
}).array('image', IMAGE_LIMITS.pages);

function refuseForm(error: unknown): Refusal {
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') return new Refusal('image_too_large');
  const message =
    code === 'LIMIT_UNEXPECTED_FILE'
      ? `Send 1 to ${IMAGE_LIMITS.pages} files, each in a field named "image".`
      : `The multipart body is not valid: ${(error as Error).message}.`;
  return new Refusal('invalid_request', { message });
}

/** Reads a multipart body into memory, never onto disk. */
export function receiveUpload({ stallMs, heldBytes }: UploadLimits): RequestHandler {
  let held = 0;
  return (request, response, next) => {
    response.locals.left.throwIfAborted();
    if (!request.is('multipart/form-data'))
      throw new Refusal('invalid_request', { message: 'Send multipart/form-data.' });
    if (Number(request.get('content-length')) > MAX_BODY_BYTES) throw new Refusal('image_too_large');

    let received = 0;
    let settled = false;
    const stall = setTimeout(() => {
      response.set('Connection', 'close');
      settle(new Refusal('invalid_request', { message: 'The upload stalled. Try again.', status: 408 }));
    }, stallMs);

    function settle(refusal?: Refusal): void {
      if (settled) return;
      settled = true;
      clearTimeout(stall);
      // The rest of a refused body is read and dropped, so that a caller who is still sending gets the answer.
      request.off('data', count).unpipe().resume();
      next(refusal);
    }

    // Bytes are counted as they come: a length that is only declared must not crowd others out.
    function count(chunk: Buffer): void {
      stall.refresh();
      received += chunk.length;
      held += chunk.length;
      if (received > MAX_BODY_BYTES) settle(new Refusal('image_too_large'));
      else if (held > heldBytes) settle(new Refusal('busy'));
    }

    response.once('close', () => {
      request.off('data', count);
      held -= received;
    });
    request.on('data', count);
    parseForm(request, response, (error: unknown) => settle(error ? refuseForm(error) : undefined));
  };
}
