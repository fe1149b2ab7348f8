import type { RequestHandler } from 'express';
import { z } from 'zod';
import { Refusal } from '../services/refusal';
import { hashId } from '../store/store';

/** iOS writes uuids in upper case, and one id must not become two. */
export const uuidSchema = z.guid({ error: 'must be a uuid' }).toLowerCase();

export const identifyInstall: RequestHandler = (request, response, next) => {
  const installId = uuidSchema.safeParse(request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1]);
  if (!installId.success) throw new Refusal('unauthorized');
  response.locals.installId = hashId(installId.data);
  next();
};
