import { AppState } from 'react-native';
import { onConnected } from '../device/network';
import { onWrittenElsewhere } from '../device/otherWindows';
import { analysisStore } from './analyses';
import { entitlementStore, refreshEntitlement } from './entitlement';
import { logStore } from './log';
import { outboxStore } from './outbox';
import { profileStore } from './profile';
import { listKeys } from './storage/keys';
import { monthOf } from './storage/monthlyStore';
import { reportUnreadable, retryWrites } from './storage/writes';
import { refreshToday, useToday, watchMidnight } from './today';

async function findHistory(): Promise<void> {
  try {
    const keys = await listKeys();
    logStore.findMonths(keys);
    analysisStore.findMonths(keys);
    await analysisStore.loadOlder();
  } catch {
    reportUnreadable('your history');
  }
}

function resume(): void {
  refreshToday();
  void retryWrites();
  void refreshEntitlement();
}

/** Without this, a second browser tab would write its stale copy over the first's changes. */
function reload(key: string): void {
  for (const store of [profileStore, entitlementStore]) if (store.key === key) void store.load();
  logStore.reload(key);
  analysisStore.reload(key);
}

/** Starts what must go on while the app is open, and returns the way to stop it. */
function keepCurrent(): () => void {
  const appState = AppState.addEventListener('change', (state) => (state === 'active' ? resume() : void retryWrites()));
  const stops = [
    useToday.subscribe((today) => void logStore.load(monthOf(today))),
    watchMidnight(),
    onWrittenElsewhere(reload),
    onConnected(() => void refreshEntitlement()),
    () => appState.remove(),
  ];
  void refreshEntitlement();
  return () => stops.forEach((stop) => stop());
}

let launched: Promise<() => void> | undefined;

/** Reads what the first screen needs, and waits for no network. Never rejects. */
export async function launch(): Promise<void> {
  launched ??= Promise.all([
    profileStore.load(),
    entitlementStore.load(),
    outboxStore.load(),
    logStore.load(monthOf(refreshToday())),
    findHistory(),
  ]).then(keepCurrent);
  await launched;
}

/** Stops the timers and listeners that `launch` started. */
export async function shutDown(): Promise<void> {
  (await launched)?.();
  launched = undefined;
}
