import { dishSchema, mealResultSchema, modificationSchema } from '@menu-calories/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { readText, writeText } from '../device/files';
import { decode, encode, type Format } from './storage/format';
import { queueWrite } from './storage/writes';

const resultSchema = z.object({
  /** Empty for a meal photo. */
  dishes: z.array(dishSchema),
  meal: mealResultSchema.optional(),
  /** Make It Fit's changes: the locked dish's, or every dish's on the demo menu. */
  changes: z.array(modificationSchema),
});
export type Result = z.infer<typeof resultSchema>;
export type ResultState = { status: 'loading' } | { status: 'missing' } | { status: 'ready'; result: Result };

const FORMAT: Format<Result> = { schema: resultSchema, migrations: [] };
const LOADING: ResultState = { status: 'loading' };

export const resultFile = (analysisId: string): string => `${analysisId}.json`;

/** The results opened since launch. */
const useOpened = create<Partial<Record<string, ResultState>>>(() => ({}));

export function saveResult(analysisId: string, result: Result): Promise<void> {
  useOpened.setState({ [analysisId]: { status: 'ready', result } });
  const name = resultFile(analysisId);
  return queueWrite(name, () => writeText(name, encode(FORMAT, result)));
}

export async function loadResult(analysisId: string): Promise<Result | undefined> {
  const opened = useOpened.getState()[analysisId];
  if (opened?.status === 'ready') return opened.result;
  const result = await readText(resultFile(analysisId))
    .then((text) => (text === undefined ? undefined : decode(FORMAT, text)))
    .catch(() => undefined);
  if (useOpened.getState()[analysisId]?.status !== 'ready') {
    useOpened.setState({ [analysisId]: result ? { status: 'ready', result } : { status: 'missing' } });
  }
  return result;
}

export function useResult(analysisId: string): ResultState {
  useEffect(() => void loadResult(analysisId), [analysisId]);
  return useOpened((opened) => opened[analysisId] ?? LOADING);
}

export function forgetResult(analysisId: string): void {
  useOpened.setState({ [analysisId]: { status: 'missing' } });
}

export function forgetAllResults(): void {
  useOpened.setState({}, true);
}
