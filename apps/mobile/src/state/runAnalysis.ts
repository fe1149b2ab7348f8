import {
  mealResultSchema,
  menuResultSchema,
  type AnalysisKind,
  type ErrorCode,
  type Failure,
} from '@menu-calories/core';
import { randomUUID } from 'expo-crypto';
import { postAnalysis } from '../api/endpoints';
import { ApiError, toApiError } from '../api/request';
import { imagePart, removeTemporaryImages } from '../device/files';
import { findAnalysis, pageFiles, removeAnalysis, titleOf, updateAnalysis, type Analysis } from './analyses';
import { countAnalysis, refreshEntitlement, useEntitlement } from './entitlement';
import { currentBudget } from './log';
import { abandonAttempt, deliverOutbox, openAttempt, settleAttempt } from './outbox';
import { useProfile } from './profile';
import { saveResult, type Result } from './results';
import { queueWrite } from './storage/writes';

type PendingReason = 'offline' | 'timeout' | 'server' | 'cancelled' | 'quota' | 'consent';

/** `failed` is the picture's fault and final. `pending` can be tried again. Only `done` costs an analysis. */
export type Outcome = { status: 'done' } | Failure | { status: 'pending'; reason: PendingReason; message: string };

const PICTURE_FAULTS: Partial<Record<ErrorCode, string>> = {
  no_menu_found: 'Couldn’t read a menu',
  no_food_found: 'Couldn’t find food in this photo',
  image_too_large: 'This picture is too large',
  unreadable_image: 'This picture could not be opened',
};

export function failureOf({ errorCode = 'unreadable_image', cause }: Pick<Analysis, 'errorCode' | 'cause'>): Failure {
  return { status: 'failed', errorCode, cause, message: PICTURE_FAULTS[errorCode] ?? 'This scan failed' };
}

function parseResult(kind: AnalysisKind, resultJson: string): Result {
  const json: unknown = JSON.parse(resultJson);
  if (kind === 'photo') return { dishes: [], meal: mealResultSchema.parse(json), changes: [] };
  return { dishes: menuResultSchema.parse(json).dishes, changes: [] };
}

function pendingAfter({ kind, failure, message }: ApiError): Outcome {
  if (failure?.errorCode === 'quota_exhausted') return { status: 'pending', reason: 'quota', message };
  return { status: 'pending', reason: kind === 'refused' || kind === 'identity' ? 'server' : kind, message };
}

function whenCancelled(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) reject(new ApiError('cancelled'));
    signal.addEventListener('abort', () => reject(new ApiError('cancelled')));
  });
}

const CONSENT_NEEDED: Outcome = {
  status: 'pending',
  reason: 'consent',
  message: 'Sending a photo needs your permission.',
};

async function attempt(analysis: Analysis, kind: AnalysisKind, signal: AbortSignal): Promise<Outcome> {
  const id = randomUUID();
  try {
    const images = (await Promise.all(pageFiles(analysis).map(imagePart))).filter((image) => image !== undefined);
    if (images.length < analysis.pageCount) throw new ApiError('refused', failureOf({ errorCode: 'unreadable_image' }));
    await Promise.race([deliverOutbox(), whenCancelled(signal)]);

    const { aiConsent, exclusions } = useProfile.getState();
    if (!aiConsent) return CONSENT_NEEDED;
    await openAttempt(id);
    const countBefore = useEntitlement.getState();
    const answer = await postAnalysis({ id, kind, images, day: currentBudget(), exclusions }, signal);
    if (answer.status === 'failed') throw new ApiError('refused', answer);

    const result = parseResult(kind, answer.resultJson);
    await saveResult(analysis.id, result);
    await updateAnalysis(analysis, { status: 'done', serverId: id, title: titleOf(result) });
    // Cancel may land while the result is being saved, and the diner has then been told that it cost nothing.
    if (signal.aborted) {
      await updateAnalysis(analysis, { status: 'pending', serverId: undefined, title: undefined });
      throw new ApiError('cancelled');
    }
    await settleAttempt(id);
    countAnalysis(countBefore);
    return { status: 'done' };
  } catch (thrown) {
    const error = toApiError(thrown);
    if (error.kind === 'refused') await settleAttempt(id);
    else abandonAttempt(id);
    if (!error.failure || !(error.failure.errorCode in PICTURE_FAULTS)) return pendingAfter(error);
    await updateAnalysis(analysis, {
      status: 'failed',
      errorCode: error.failure.errorCode,
      cause: error.failure.cause,
    });
    return error.failure;
  }
}

const runs = new Map<string, { outcome: Promise<Outcome>; controller: AbortController }>();

/** Sends a pending analysis, for the first time or again. Never rejects, and a second call shares the first's run. */
export async function runAnalysis(id: string): Promise<Outcome> {
  const running = runs.get(id);
  if (running) return running.controller.signal.aborted ? running.outcome.then(() => runAnalysis(id)) : running.outcome;
  const analysis = findAnalysis(id);
  if (!analysis || analysis.status === 'failed') return failureOf(analysis ?? {});
  if (analysis.status === 'done' || analysis.kind === 'demo') return { status: 'done' };
  if (!useProfile.getState().aiConsent) return CONSENT_NEEDED;

  const controller = new AbortController();
  const outcome = attempt(analysis, analysis.kind, controller.signal).then(async (result) => {
    const refreshed = refreshEntitlement();
    // After a refusal the cached count was wrong, and the next screen depends on the right one.
    if (result.status === 'pending' && result.reason === 'quota') await refreshed;
    runs.delete(id);
    return result;
  });
  runs.set(id, { outcome, controller });
  return outcome;
}

/** Leaves the analysis pending. Whatever the server finishes for this attempt is refunded. */
export function cancelAnalysis(id: string): void {
  runs.get(id)?.controller.abort();
}

/** Resolves once the runs have stopped writing. */
export async function stopAnalyses(ids: string[] = [...runs.keys()]): Promise<void> {
  ids.forEach(cancelAnalysis);
  await Promise.all(ids.map((id) => runs.get(id)?.outcome));
}

export async function deleteAnalysis(analysis: Analysis): Promise<void> {
  await stopAnalyses([analysis.id]);
  await removeAnalysis(analysis);
  await queueWrite('temporary images', removeTemporaryImages);
}
