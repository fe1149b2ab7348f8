import { receiptSchema } from '@menu-calories/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { readStanding, syncReceipt } from '../services/quota/entitlements';
import { deleteInstallData } from '../services/quota/retention';
import { parseOrRefuse, Refusal } from '../services/refusal';
import type { Database } from '../store/tables';

const syncSchema = z.object({ receipt: receiptSchema });

export function getEntitlement(db: Database): RequestHandler {
  return async (_request, response) => {
    response.json((await readStanding(db, response.locals.installId, Date.now())).entitlement);
  };
}

/** Nothing vouches for a sandbox receipt, so a server takes one only when it is told to. */
export function postReceipt(db: Database, sandboxBilling: boolean): RequestHandler {
  return async (request, response) => {
    if (!sandboxBilling) throw new Refusal('billing_disabled');
    const { receipt } = parseOrRefuse(syncSchema, request.body);
    response.json(await syncReceipt(db, response.locals.installId, receipt, Date.now()));
  };
}

export function deleteInstall(db: Database): RequestHandler {
  return async (_request, response) => {
    await deleteInstallData(db, response.locals.installId, Date.now());
    response.sendStatus(204);
  };
}
