import type { Plan } from './entitlement';

/** From `start` up to, but not including, `end`, in epoch milliseconds. */
export interface QuotaPeriod {
  start: number;
  end: number;
}

export const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 };

/** The same day and time of a later month in UTC, or that month's last day. date-fns would use the local zone. */
export function addUtcMonths(time: number, months: number): number {
  const date = new Date(time);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return date.setUTCFullYear(year, month, Math.min(date.getUTCDate(), lastDay));
}

/** The month of Plus that holds `now`. Each is counted from the purchase, so Jan 31 leads to Feb 28, then Mar 31. */
export function quotaPeriodAt(purchasedAt: number, now: number): QuotaPeriod {
  const [from, to] = [new Date(purchasedAt), new Date(now)];
  const calendarMonths = (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
  const whole = addUtcMonths(purchasedAt, calendarMonths) > now ? calendarMonths - 1 : calendarMonths;
  // A replica whose clock is a little behind sees the purchase in its future.
  const months = Math.max(0, whole);
  return { start: addUtcMonths(purchasedAt, months), end: addUtcMonths(purchasedAt, months + 1) };
}
