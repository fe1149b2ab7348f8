import { formatAmount } from './format';

/** "1,380 left" or "200 over", never "0 left" for a day past its goal. */
export function describeRemainder(remaining: number): { amount: string; word: 'left' | 'over' } {
  const whole = Math.round(remaining);
  return { amount: formatAmount(Math.abs(whole)), word: whole < 0 ? 'over' : 'left' };
}

/** What a dish leaves of the day's calories. It is an estimate, so it is given to the nearest 10. */
export function describeKcalAfter(remainingKcal: number, dishKcal: number): { text: string; over: boolean } {
  const after = Math.round((remainingKcal - dishKcal) / 10) * 10;
  if (after === 0) return { text: 'uses about all that is left', over: false };
  const { amount, word } = describeRemainder(after);
  return { text: `about ${amount} ${word} after\u00a0this`, over: after < 0 };
}

export function describeProteinCover(remainingG: number, dishG: number): string {
  const [left, dish] = [Math.round(remainingG), Math.round(dishG)];
  if (left <= 0) return 'your protein goal is already met';
  return `covers ${dish >= left ? 'all' : dish} of your ${left}\u00a0g\u00a0left`;
}
