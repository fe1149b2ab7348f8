import type { ReactElement } from 'react';
import { AppText, Stack, StatRow } from '../../components';
import type { Totals } from '../../state';
import { formatAmount } from '../../utils/format';

interface Props {
  totals: Totals;
  /** Under the calories. */
  note?: string;
  /** A quick entry has no carbs or fat, and a 0 would be wrong. */
  proteinOnly?: boolean;
}

/** The calories as one big figure, over protein, carbs and fat. */
export function NutritionFigures({ totals, note, proteinOnly }: Props): ReactElement {
  const macros = { Protein: totals.proteinG, ...(!proteinOnly && { Carbs: totals.carbG, Fat: totals.fatG }) };
  return (
    <Stack gap="md">
      <Stack>
        <AppText variant="display" centered>
          {formatAmount(totals.kcal)} kcal
        </AppText>
        {note !== undefined && (
          <AppText variant="small" centered>
            {note}
          </AppText>
        )}
      </Stack>
      <StatRow stats={Object.entries(macros).map(([label, grams]) => ({ label, value: `${formatAmount(grams)} g` }))} />
    </Stack>
  );
}
