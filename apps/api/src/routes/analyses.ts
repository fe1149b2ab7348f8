import { analysisKindSchema, type AnalysisResponse, type MakeItFitResponse } from '@menu-calories/core';
import { suggestChanges } from '@menu-calories/food';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { uuidSchema } from '../middleware/identifyInstall';
import type { Analyzer } from '../services/analyzer';
import { dinerFieldsSchema } from '../services/diner';
import { personalize, type Findings } from '../services/findings';
import { makeItFit } from '../services/quota/makeItFit';
import { runMetered } from '../services/quota/metered';
import { cancel, type AnalysisKey } from '../services/quota/reservations';
import { parseOrRefuse, Refusal } from '../services/refusal';
import type { WorkQueue } from '../services/workQueue';
import type { Database } from '../store/tables';

const idSchema = z.object({ id: uuidSchema });
const uploadSchema = dinerFieldsSchema.extend({ ...idSchema.shape, kind: analysisKindSchema });
const fitSchema = z.object({ dishId: z.string().min(1), remainingKcal: z.number().optional() });

function keyOf(request: Request, response: Response): AnalysisKey {
  return { install_id: response.locals.installId, id: parseOrRefuse(idSchema, request.params).id };
}

export function postAnalysis(
  db: Database,
  analyzer: Pick<Analyzer, 'analyze'>,
  enqueue: WorkQueue,
  deadlineMs: number,
): RequestHandler {
  return async (request, response) => {
    const { installId, left, logged } = response.locals;
    const { id, kind, ...diner } = parseOrRefuse(uploadSchema, request.body);
    const images = (request.files as Express.Multer.File[]).map((file) => file.buffer);
    if (images.length === 0) throw new Refusal('invalid_request', { message: 'image: a file is required' });
    if (kind === 'photo' && images.length > 1)
      throw new Refusal('invalid_request', { message: 'image: a meal has one' });
    Object.assign(logged, { kind, pages: images.length });

    async function analyze(signal: AbortSignal): Promise<Findings> {
      const queuedAt = performance.now();
      return enqueue(async () => {
        const queueMs = performance.now() - queuedAt;
        const { findings, timings } = await analyzer.analyze(kind, images, signal);
        logged.timings = Object.fromEntries(
          Object.entries({ queueMs, ...timings }).map(([stage, ms]) => [stage, Math.round(ms)]),
        );
        return findings;
      }, signal);
    }

    const late = new AbortController();
    const deadline = setTimeout(() => late.abort(new Refusal('busy')), deadlineMs);
    try {
      const findings = await runMetered(
        db,
        { install_id: installId, id },
        analyze,
        AbortSignal.any([left, late.signal]),
      );
      const resultJson = JSON.stringify(personalize(findings, diner));
      response.json({ id: request.body.id, status: 'done', resultJson } satisfies AnalysisResponse);
    } finally {
      clearTimeout(deadline);
    }
  };
}

export function postCancel(db: Database): RequestHandler {
  return async (request, response) => {
    await cancel(db, keyOf(request, response), Date.now());
    response.sendStatus(204);
  };
}

export function postMakeItFit(db: Database): RequestHandler {
  return async (request, response) => {
    const { dishId, remainingKcal } = parseOrRefuse(fitSchema, request.body);
    const key = keyOf(request, response);
    const modifications = await makeItFit(db, key, dishId, (dish) => suggestChanges(dish, remainingKcal), Date.now());
    response.json({ modifications } satisfies MakeItFitResponse);
  };
}
