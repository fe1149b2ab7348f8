import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "Today", "Yesterday" or "Mon, Jan 4", with the year when it is another one. Both are local yyyy-MM-dd. */
export function formatDay(date: string, today: string): string {
  const day = parseISO(date);
  const daysAgo = differenceInCalendarDays(parseISO(today), day);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(day, date.slice(0, 4) === today.slice(0, 4) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}
