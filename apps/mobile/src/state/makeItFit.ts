import type { Modification } from '@menu-calories/core';
import { postMakeItFit } from '../api/endpoints';
import { toApiError } from '../api/request';
import { findAnalysis, updateAnalysis } from './analyses';
import { currentBudget } from './log';
import { loadResult, saveResult } from './results';

export type FitOutcome =
  | { status: 'done'; modifications: Modification[] }
  | { status: 'already_used' }
  | { status: 'failed'; message: string };

const TOO_OLD = 'The server no longer keeps this menu. Scan it again to use Make It Fit.';

/** The changes for one dish. The first dish that gets any is locked in, and opens again without a connection. */
export async function makeItFit(analysisId: string, dishId: string): Promise<FitOutcome> {
  const result = await loadResult(analysisId);
  const analysis = findAnalysis(analysisId);
  if (!analysis || !result) return { status: 'failed', message: 'This result is no longer on this phone.' };
  if ((analysis.makeItFitDishId ?? dishId) !== dishId) return { status: 'already_used' };

  let modifications = result.changes.filter((change) => change.dishId === dishId);
  if (modifications.length === 0 && analysis.serverId) {
    try {
      modifications = await postMakeItFit(analysis.serverId, dishId, currentBudget().remainingKcal);
    } catch (thrown) {
      const { failure, message } = toApiError(thrown);
      if (failure?.errorCode === 'already_used') return { status: 'already_used' };
      return {
        status: 'failed',
        message: failure?.errorCode === 'not_found' || failure?.errorCode === 'expired' ? TOO_OLD : message,
      };
    }
    // It may have been deleted while the server was answering.
    if (findAnalysis(analysisId)) await saveResult(analysisId, { ...result, changes: modifications });
  }
  if (modifications.length === 0)
    return { status: 'failed', message: 'We have no changes to suggest for this one. Choose another dish.' };
  await updateAnalysis(analysis, { makeItFitDishId: dishId });
  return { status: 'done', modifications };
}
