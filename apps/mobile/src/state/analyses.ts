import { errorCodeSchema, failureCauseSchema, type AnalysisKind } from '@menu-calories/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { imageUri, keepImage, removeFiles } from '../device/files';
import { PictureError } from '../device/PictureError';
import type { PreparedPage } from '../device/preparePages';
import { forgetResult, resultFile, saveResult, type Result } from './results';
import { createMonthlyStore, monthOf, type Months } from './storage/monthlyStore';
import { queueWrite } from './storage/writes';

/** The small part of an analysis that lists need. Its pages and its result are files named after its id. */
const analysisSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['menu', 'photo', 'demo']),
  createdAt: z.iso.datetime(),
  status: z.enum(['pending', 'done', 'failed']),
  pageCount: z.number().int().nonnegative(),
  /** The id of the attempt that succeeded, by which the server knows this analysis. */
  serverId: z.uuid().optional(),
  /** Its first few dishes. */
  title: z.string().optional(),
  makeItFitDishId: z.string().optional(),
  errorCode: errorCodeSchema.optional(),
  cause: failureCauseSchema.optional(),
});
export type Analysis = z.infer<typeof analysisSchema>;

export const analysisStore = createMonthlyStore('analyses', 'your scans', {
  schema: z.array(analysisSchema),
  migrations: [],
});

const pageFile = (id: string, page: number): string => `${id}-${page}.jpg`;

export function pageFiles({ id, pageCount }: Analysis): string[] {
  return Array.from({ length: pageCount }, (_, page) => pageFile(id, page));
}

const inMemory = ({ loaded }: Pick<Months<Analysis>, 'loaded'>): Analysis[] =>
  Object.values(loaded).flatMap((rows) => rows ?? []);

export function findAnalysis(id: string, state = analysisStore.use.getState()): Analysis | undefined {
  return inMemory(state).find((analysis) => analysis.id === id);
}

export function useAnalysis(id: string): Analysis | undefined {
  return analysisStore.use((state) => findAnalysis(id, state));
}

/** The analyses of the months in memory, newest first. `analysisStore.loadOlder` adds a month. */
export function useRecentAnalyses(): Analysis[] {
  const loaded = analysisStore.use((state) => state.loaded);
  return useMemo(
    () => inMemory({ loaded }).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [loaded],
  );
}

export function usePageUri(id: string, page = 0): string | undefined {
  const name = pageFile(id, page);
  const [found, setFound] = useState<{ name: string; uri?: string }>();
  useEffect(() => {
    let wanted = true;
    void imageUri(name)
      .catch(() => undefined)
      .then((uri) => wanted && setFound({ name, uri }));
    return () => {
      wanted = false;
    };
  }, [name]);
  // A recycled list row must not show the previous row's photo.
  return found?.name === name ? found.uri : undefined;
}

const TITLE_LENGTH = 80;

export function titleOf({ dishes, meal }: Result): string {
  const mains = dishes.filter((dish) => dish.course === 'main');
  const named = meal?.items ?? (mains.length > 0 ? mains : dishes);
  const title = named
    .slice(0, 3)
    .map((dish) => dish.name)
    .join(', ');
  return [...title].slice(0, TITLE_LENGTH).join('');
}

async function editMonthOf({ createdAt }: Analysis, edit: (rows: Analysis[]) => Analysis[]): Promise<void> {
  const { saved } = await analysisStore.change(monthOf(createdAt), edit);
  await saved;
}

export function updateAnalysis(analysis: Analysis, change: Partial<Analysis>): Promise<void> {
  return editMonthOf(analysis, (rows) => rows.map((row) => (row.id === analysis.id ? { ...row, ...change } : row)));
}

function newAnalysis(fields: Omit<Analysis, 'id' | 'createdAt'>): Analysis {
  return { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
}

/** Keeps the pages and lists a pending analysis, ready for `runAnalysis`. */
export async function createAnalysis(kind: AnalysisKind, pages: readonly PreparedPage[]): Promise<string> {
  const analysis = newAnalysis({ kind, status: 'pending', pageCount: pages.length });
  try {
    for (const [page, { uri }] of pages.entries()) await keepImage(pageFile(analysis.id, page), uri);
  } catch (cause) {
    await removeFiles(pageFiles(analysis)).catch(() => undefined);
    throw new PictureError('The photo could not be saved. Free some space on this phone and try again.', { cause });
  }
  await editMonthOf(analysis, (rows) => [...rows, analysis]);
  return analysis.id;
}

/** Log entries made from it stay, and nothing is refunded. */
export async function removeAnalysis(analysis: Analysis): Promise<void> {
  await editMonthOf(analysis, (rows) => rows.filter((row) => row.id !== analysis.id));
  forgetResult(analysis.id);
  const name = resultFile(analysis.id);
  await queueWrite(name, () => removeFiles([name, ...pageFiles(analysis)]));
}

/** Lists a fresh copy of the demo menu in place of the last one, with its Make It Fit unused. */
export async function startDemo(result: Result): Promise<string> {
  const earlier = inMemory(analysisStore.use.getState()).filter(({ kind }) => kind === 'demo');
  const analysis = newAnalysis({ kind: 'demo', status: 'done', pageCount: 0, title: titleOf(result) });
  await saveResult(analysis.id, result);
  await editMonthOf(analysis, (rows) => [...rows, analysis]);
  await Promise.all(earlier.map(removeAnalysis));
  return analysis.id;
}
