import {
  analysesLeft,
  rankMenu,
  type Entitlement,
  type ExclusionKey,
  type Failure,
  type MealResult,
  type UnrankedDish,
} from '@menu-calories/core';
import { addMonths } from 'date-fns';
import express, { type Response } from 'express';
import multer from 'multer';
import { changesFor, MENU } from './dishes';

type Answer =
  | { dishes: UnrankedDish[] }
  | { meal: MealResult }
  | { http: number; errorCode: Failure['errorCode']; cause?: Failure['cause'] }
  | 'never';

function refuse(response: Response, http: number, errorCode: Failure['errorCode'], cause?: Failure['cause']) {
  response.status(http).json({ status: 'failed', errorCode, cause, message: 'The server could not do that.' });
}

/** The API's shapes and codes for one install, with answers that a test dictates. It reads no picture. */
export class FakeServer {
  /** What each `POST /analyses` gets from now on. */
  answer: Answer = { dishes: MENU };
  entitlement: Entitlement = {
    isPlus: false,
    plan: null,
    periodStart: null,
    periodEnd: null,
    usedThisPeriod: 0,
    freeUsed: 0,
  };
  readonly uploads: { fields: Record<string, string>; images: Buffer[] }[] = [];
  readonly cancelled: string[] = [];
  readonly router = express.Router();
  /** Each finished analysis, with the dish that Make It Fit is locked to. */
  private readonly locks = new Map<string, string | undefined>();

  constructor() {
    this.router
      .use(express.json())
      .get('/entitlement', (_request, response) => void response.json(this.entitlement))
      .post('/entitlement/sync', (request, response) => {
        const now = new Date();
        const period = { periodStart: now.toISOString(), periodEnd: addMonths(now, 1).toISOString() };
        if (!this.entitlement.isPlus)
          Object.assign(this.entitlement, { isPlus: true, plan: request.body.receipt.plan, ...period });
        response.json(this.entitlement);
      })
      .post('/analyses', multer().array('image'), (request, response) => {
        const images = (request.files as Express.Multer.File[]).map(({ buffer }) => buffer);
        this.uploads.push({ fields: request.body, images });
        this.analyze(request.body, response);
      })
      .post('/analyses/:id/cancel', ({ params }, response) => {
        this.cancelled.push(params.id);
        if (this.locks.delete(params.id)) this.charge(-1);
        response.sendStatus(204);
      })
      .post('/analyses/:id/make-it-fit', ({ params, body }, response) => {
        if (!this.locks.has(params.id)) return refuse(response, 404, 'not_found');
        if ((this.locks.get(params.id) ?? body.dishId) !== body.dishId) return refuse(response, 409, 'already_used');
        this.locks.set(params.id, body.dishId);
        response.json({ modifications: changesFor(body.dishId) });
      })
      .delete('/install-data', (_request, response) => {
        this.locks.clear();
        response.sendStatus(204);
      });
  }

  private charge(count: number) {
    this.entitlement[this.entitlement.isPlus ? 'usedThisPeriod' : 'freeUsed'] += count;
  }

  private analyze(fields: Record<string, string>, response: Response) {
    const { answer } = this;
    if (analysesLeft(this.entitlement) === 0) return refuse(response, 402, 'quota_exhausted');
    if (answer === 'never') return;
    if ('http' in answer) return refuse(response, answer.http, answer.errorCode, answer.cause);

    const day = {
      kcalTarget: Number(fields.kcalTarget),
      proteinTargetG: Number(fields.proteinTargetG),
      remainingKcal: Number(fields.remainingKcal),
      remainingProteinG: Number(fields.remainingProteinG),
    };
    const exclusions = fields.exclusions.split(',') as ExclusionKey[];
    const result = 'meal' in answer ? answer.meal : { dishes: rankMenu(answer.dishes, day, exclusions).dishes };
    this.locks.set(fields.id, undefined);
    this.charge(1);
    response.json({ id: fields.id, status: 'done', resultJson: JSON.stringify(result) });
  }
}
