import { exactRanges, type Food } from '../../state';
import { formatAmount } from '../../utils/format';
import { parseGrams, parseKcal } from '../../utils/typedNumbers';

export const MAX_NAME_LENGTH = 120;
const MAX_KCAL = 10_000;
const MAX_PROTEIN_G = 500;

export type QuickAddDraft = Record<'name' | 'kcal' | 'protein', string>;

/** The food, or what is wrong with each field. Only the calories are needed. */
export function readQuickAdd(draft: QuickAddDraft): { food?: Food; errors: Partial<QuickAddDraft> } {
  const kcal = parseKcal(draft.kcal) ?? Infinity;
  const protein = parseGrams(draft.protein.trim() || '0') ?? Infinity;
  const errors = {
    ...(kcal > MAX_KCAL && { kcal: `Enter calories from 0 to ${formatAmount(MAX_KCAL)}.` }),
    ...(protein > MAX_PROTEIN_G && { protein: `Enter grams from 0 to ${MAX_PROTEIN_G}.` }),
  };
  if (errors.kcal || errors.protein) return { errors };
  return {
    errors,
    food: {
      source: 'manual',
      name: draft.name.trim() || 'Quick add',
      ranges: exactRanges({ kcal, proteinG: protein, carbG: 0, fatG: 0 }),
    },
  };
}
