import { format } from 'date-fns/format';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { create } from 'zustand';

export const localDate = (moment: Date = new Date()): string => format(moment, 'yyyy-MM-dd');

/** The local date as yyyy-MM-dd. */
export const useToday = create<string>(() => localDate());

export function refreshToday(): string {
  useToday.setState(localDate(), true);
  return useToday.getState();
}

// Waking each minute also catches a clock or time zone that changes while the app is open.
const LONGEST_WAIT_MS = 60_000;

export function watchMidnight(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    refreshToday();
    timer = setTimeout(tick, Math.min(LONGEST_WAIT_MS, startOfTomorrow().getTime() - Date.now()));
  }
  tick();
  return () => clearTimeout(timer);
}
