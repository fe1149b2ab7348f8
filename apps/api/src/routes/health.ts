import type { RequestHandler } from 'express';
import { version } from '../../../../package.json';
import type { LoadedModels } from '../services/analyzer';
import { Refusal } from '../services/refusal';
import type { Database } from '../store/tables';

export type MealPhotos = 'off' | 'loading' | 'ready' | 'unavailable';

export interface Readiness {
  models: LoadedModels;
  mealPhotos: MealPhotos;
}

export function getHealth(db: Database, readiness: Readiness, sandboxBilling: boolean): RequestHandler {
  return async (_request, response) => {
    try {
      await db.selectFrom('installs').select('id').limit(1).execute();
    } catch (error) {
      response.locals.logged.error = error;
      throw new Refusal('server_error', { message: 'The database does not answer.', status: 503 });
    }
    const { models, mealPhotos } = readiness;
    response.json({
      status: 'ok',
      version,
      models: { menu: models.menu, meal: models.photo ?? null },
      mealPhotos,
      billing: sandboxBilling ? 'sandbox' : 'off',
    });
  };
}
