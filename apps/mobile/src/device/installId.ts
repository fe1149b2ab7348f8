import { randomUUID } from 'expo-crypto';
import { SECRET_KEYS } from './secretKeys';
import { readSecret, writeSecret } from './secrets';

let installId: Promise<string> | undefined;

async function readOrMint(): Promise<string> {
  const stored = await readSecret(SECRET_KEYS.installId);
  if (stored) return stored;
  const minted = randomUUID();
  await writeSecret(SECRET_KEYS.installId, minted);
  return minted;
}

/** Rejects when secure storage fails, and tries again on the next call: a new id would lose the diner's Plus. */
export function getInstallId(): Promise<string> {
  installId ??= readOrMint().catch((error: unknown) => {
    installId = undefined;
    throw error;
  });
  return installId;
}
