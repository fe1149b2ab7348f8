import cors from 'cors';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import type { ServerConfig } from './config/settings';
import { answerError } from './middleware/answerError';
import { identifyInstall } from './middleware/identifyInstall';
import { rateLimit } from './middleware/rateLimit';
import { receiveUpload } from './middleware/receiveUpload';
import { trackRequest } from './middleware/trackRequest';
import { postAnalysis, postCancel, postMakeItFit } from './routes/analyses';
import { getHealth, type Readiness } from './routes/health';
import { deleteInstall, getEntitlement, postReceipt } from './routes/install';
import type { Analyzer } from './services/analyzer';
import { Refusal } from './services/refusal';
import { createWorkQueue } from './services/workQueue';
import type { Store } from './store/store';

export interface AppParts {
  config: ServerConfig;
  store: Store;
  analyzer: Pick<Analyzer, 'analyze'>;
  readiness: Readiness;
  logger: Logger;
}

export function createApp({ config, store, analyzer, readiness, logger }: AppParts): Express {
  const { db } = store;
  // One more than there are workers, so that they have work while an image is being decoded or a menu parsed.
  const enqueue = createWorkQueue(config.threads + 1, config.queueLimit);
  const upload = [identifyInstall, rateLimit(store, config, 'uploads'), receiveUpload(config)];
  const call = [identifyInstall, rateLimit(store, config, 'calls')];
  const json = express.json({ limit: '4kb' });

  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', config.trustProxy);
  app.use(trackRequest(logger));
  // Any origin may call: the identity is a header that a page must already hold, never a cookie.
  app.use(cors({ exposedHeaders: 'Retry-After', maxAge: 7200 }));

  app.get('/health', getHealth(db, readiness, config.sandboxBilling));
  app.post('/analyses', upload, postAnalysis(db, analyzer, enqueue, config.deadlineMs));
  app.post('/analyses/:id/cancel', call, postCancel(db));
  app.post('/analyses/:id/make-it-fit', call, json, postMakeItFit(db));
  app.get('/entitlement', call, getEntitlement(db));
  app.post('/entitlement/sync', call, json, postReceipt(db, config.sandboxBilling));
  app.delete('/install-data', call, deleteInstall(db));

  app.use((_request, _response, next) => next(new Refusal('not_found')));
  return app.use(answerError);
}
