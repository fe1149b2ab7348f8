import { rankMenu, type DayBudget, type Dish, type RankedMenu } from '@menu-calories/core';
import { useMemo } from 'react';
import { useProfile, useResult } from '../../state';

export interface OpenMenu extends RankedMenu {
  analysisId: string;
  /** The day that the scores belong to. It holds still while the diner logs. */
  rankedFor: DayBudget;
  asScanned: readonly Dish[];
}

/** A stored menu, ranked on the phone against `rankedFor` and the current exclusions. */
export function useMenu(analysisId: string, rankedFor: DayBudget): { menu?: OpenMenu; loading: boolean } {
  const stored = useResult(analysisId);
  const exclusions = useProfile((profile) => profile.exclusions);
  const asScanned = stored.status === 'ready' ? stored.result.dishes : undefined;
  const menu = useMemo(
    () => asScanned && { ...rankMenu(asScanned, rankedFor, exclusions), analysisId, rankedFor, asScanned },
    [analysisId, asScanned, rankedFor, exclusions],
  );
  return { menu, loading: stored.status === 'loading' };
}
