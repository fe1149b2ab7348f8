import { findExclusions, STATEMENTS, type Dish } from '@menu-calories/core';
import { AppText, askToConfirm, ExclusionLines, showToast } from '../components';
import { entryAmounts, logFood, removeEntry, useProfile } from '../state';
import { formatAmount } from './format';

type Food = Parameters<typeof logFood>[0];

export async function logWithUndo(food: Food): Promise<void> {
  const entry = await logFood(food);
  showToast(`Logged ${formatAmount(entryAmounts(entry).kcal)} kcal`, {
    label: 'Undo',
    onPress: () => void removeEntry(entry),
  });
}

/** Logs in one tap, unless it holds an excluded food: then it asks first. Resolves to whether it was logged. */
export async function logEstimate(
  food: Food,
  contents: Pick<Dish, 'tags' | 'possibleTags' | 'tagReasons'>,
): Promise<boolean> {
  const { exclusions } = useProfile.getState();
  const agreed =
    findExclusions(contents, exclusions).length === 0 ||
    (await askToConfirm({
      title: 'Log a food that you exclude?',
      message: (
        <>
          <AppText variant="strong">{food.name}</AppText>
          <ExclusionLines food={contents} exclusions={exclusions} />
          <AppText variant="small">{STATEMENTS.allergens}</AppText>
        </>
      ),
      confirmLabel: 'Log anyway',
      destructive: true,
    }));
  if (agreed) await logWithUndo(food);
  return agreed;
}
