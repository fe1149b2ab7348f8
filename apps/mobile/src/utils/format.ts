import type { Nutrient, Ranges } from '@menu-calories/core';

const WHOLE = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "1,380" */
export function formatAmount(value: number): string {
  return WHOLE.format(value);
}

export function unitOf(nutrient: Nutrient): string {
  return nutrient === 'kcal' ? 'kcal' : 'g';
}

/** "540–720 kcal", or one figure where both ends are the same. */
export function formatRange(ranges: Ranges, nutrient: Nutrient, { unit = true } = {}): string {
  const ends = new Set([formatAmount(ranges[`${nutrient}Min`]), formatAmount(ranges[`${nutrient}Max`])]);
  return [...ends].join('–') + (unit ? ` ${unitOf(nutrient)}` : '');
}

export function formatMacros(ranges: Ranges): { label: string; value: string }[] {
  return [
    { label: 'Protein', value: formatRange(ranges, 'protein') },
    { label: 'Carbs', value: formatRange(ranges, 'carb') },
    { label: 'Fat', value: formatRange(ranges, 'fat') },
  ];
}

/** "−120" or "+8", with a true minus sign. */
export function formatDelta(value: number): string {
  const whole = Math.round(value);
  return `${whole < 0 ? '−' : whole > 0 ? '+' : ''}${formatAmount(Math.abs(whole))}`;
}

export function formatPortion(portion: number): string {
  return `${portion}×`;
}

/** "1 dish", "3 dishes" */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
