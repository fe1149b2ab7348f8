import { removeAllFiles } from '../device/files';
import { SECRET_KEYS } from '../device/secretKeys';
import { analysisStore } from './analyses';
import { entitlementStore, refreshEntitlement } from './entitlement';
import { logStore } from './log';
import { outboxStore } from './outbox';
import { profileStore } from './profile';
import { forgetAllResults } from './results';
import { stopAnalyses } from './runAnalysis';
import { removeKeysExcept } from './storage/keys';
import { dismissUnreadable } from './storage/writes';

/**
 * Wipes the profile, consent, log, analyses and photos, and asks the server to drop its results as soon as it can be
 * reached. The install id, the count of analyses and a purchase stay. Rejects if something could not be removed.
 */
export async function deleteAllData(): Promise<void> {
  await stopAnalyses();
  await outboxStore.update({ deleteInstallData: true });
  await removeKeysExcept([outboxStore.key, entitlementStore.key, ...Object.values(SECRET_KEYS)]);
  logStore.forget();
  analysisStore.forget();
  forgetAllResults();
  dismissUnreadable();
  void refreshEntitlement();
  await removeAllFiles();
  // Last, because it leaves Settings, where a failure is shown.
  profileStore.forget();
}
