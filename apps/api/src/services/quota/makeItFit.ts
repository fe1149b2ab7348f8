import type { Modification, UnrankedDish } from '@menu-calories/core';
import { withInstallLocked } from '../../store/store';
import type { Database } from '../../store/tables';
import type { Findings } from '../findings';
import { Refusal } from '../refusal';
import { findAnalysis, type AnalysisKey } from './reservations';
import { RETENTION_MS } from './retention';

interface Fit {
  dishId: string;
  modifications: Modification[];
}

/** Gives one dish of a menu its changes, and from then on the same changes for that dish and none for any other. */
export function makeItFit(
  db: Database,
  key: AnalysisKey,
  dishId: string,
  suggest: (dish: UnrankedDish) => Modification[],
  now: number,
): Promise<Modification[]> {
  return withInstallLocked(db, key.install_id, now, async (tx) => {
    const analysis = await findAnalysis(tx, key);
    if (analysis?.state === 'done' && analysis.created_at <= now - RETENTION_MS) throw new Refusal('expired');
    if (!analysis?.findings) throw new Refusal('not_found', { message: 'The server has no such result.' });

    if (analysis.fit) {
      const fit: Fit = JSON.parse(analysis.fit);
      if (fit.dishId !== dishId) throw new Refusal('already_used');
      return fit.modifications;
    }

    const findings: Findings = JSON.parse(analysis.findings);
    if (!('dishes' in findings)) throw new Refusal('invalid_request', { message: 'Make It Fit is for menus.' });
    const dish = findings.dishes.find(({ id }) => id === dishId);
    if (!dish) throw new Refusal('not_found', { message: 'This menu has no such dish.' });
    const fit: Fit = { dishId, modifications: suggest(dish) };
    if (fit.modifications.length === 0) {
      throw new Refusal('invalid_request', { message: 'We found nothing to change in this one. Choose another dish.' });
    }
    await tx
      .updateTable('analyses')
      .set({ fit: JSON.stringify(fit), fitted_at: now })
      .where((eb) => eb.and(key))
      .execute();
    return fit.modifications;
  });
}
