import {
  analysisResponseSchema,
  entitlementSchema,
  makeItFitResponseSchema,
  type AnalysisKind,
  type AnalysisResponse,
  type DayBudget,
  type Entitlement,
  type ExclusionKey,
  type Modification,
  type Receipt,
} from '@menu-calories/core';
import { z } from 'zod';
import { request } from './request';

export const ANALYSIS_TIMEOUT_MS = 60_000;

// A page of HTML with status 200 is a captive portal, not an answer.
const noContent = z.literal('').nullish();

export interface Upload {
  id: string;
  kind: AnalysisKind;
  images: Blob[];
  day: DayBudget;
  exclusions: readonly ExclusionKey[];
}

export function postAnalysis(
  { id, kind, images, day, exclusions }: Upload,
  signal: AbortSignal,
): Promise<AnalysisResponse> {
  // Each field is named, so that nothing else of the profile can ride along.
  const fields = {
    id,
    kind,
    kcalTarget: day.kcalTarget,
    proteinTargetG: day.proteinTargetG,
    remainingKcal: Math.round(day.remainingKcal),
    remainingProteinG: Math.round(day.remainingProteinG),
    exclusions: exclusions.join(','),
  };
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, String(value));
  for (const image of images) data.append('image', image);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return request(
    { method: 'POST', url: '/analyses', data, headers, signal, timeout: ANALYSIS_TIMEOUT_MS },
    analysisResponseSchema,
  );
}

export async function postCancel(id: string): Promise<void> {
  await request({ method: 'POST', url: `/analyses/${id}/cancel` }, noContent);
}

export async function postMakeItFit(id: string, dishId: string, remainingKcal: number): Promise<Modification[]> {
  const data = { dishId, remainingKcal: Math.round(remainingKcal) };
  const answer = await request({ method: 'POST', url: `/analyses/${id}/make-it-fit`, data }, makeItFitResponseSchema);
  return answer.modifications;
}

export function getEntitlement(): Promise<Entitlement> {
  return request({ url: '/entitlement' }, entitlementSchema);
}

export function postReceipt(receipt: Receipt): Promise<Entitlement> {
  return request({ method: 'POST', url: '/entitlement/sync', data: { receipt } }, entitlementSchema);
}

export async function deleteInstallData(): Promise<void> {
  await request({ method: 'DELETE', url: '/install-data' }, noContent);
}
