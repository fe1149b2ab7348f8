import { Directory, Paths } from 'expo-file-system';

// Android's defaults for AsyncStorage.
const ROW_BYTES = 2 * 1024 * 1024;
export const DATABASE_BYTES = 6 * 1024 * 1024;

const blank = () => ({
  rows: new Map<string, string>(),
  secrets: new Map<string, string>(),
  /** Keys whose read throws. */
  unreadable: new Set<string>(),
  diskFull: false,
  secretsLocked: false,
  connected: true as boolean | undefined,
  networkListeners: new Set<(state: object) => void>(),
});

/** The hardware under the native modules. It outlives a restart of the app. */
export const phone = blank();

export function resetPhone() {
  Object.assign(phone, blank());
  const folder = new Directory(Paths.document, 'analyses');
  if (folder.exists) folder.delete();
}

export function setConnected(isConnected: boolean) {
  phone.connected = isConnected;
  phone.networkListeners.forEach((listener) => listener({ isConnected }));
}

export const storedBytes = () => [...phone.rows].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

export const asyncStorage = {
  async getItem(key: string) {
    const value = phone.rows.get(key) ?? null;
    if (phone.unreadable.has(key) || (value?.length ?? 0) > ROW_BYTES) throw new Error('Row could not be read');
    return value;
  },
  async setItem(key: string, value: string) {
    if (phone.diskFull || storedBytes() + value.length > DATABASE_BYTES) throw new Error('Database or disk is full');
    phone.rows.set(key, value);
  },
  getAllKeys: async () => [...phone.rows.keys()],
  multiRemove: async (keys: string[]) => keys.forEach((key) => phone.rows.delete(key)),
};

export const secureStore = {
  async getItemAsync(key: string) {
    if (phone.secretsLocked) throw new Error('User interaction is not allowed');
    return phone.secrets.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) => void phone.secrets.set(key, value),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.connected, isInternetReachable: false }),
  addNetworkStateListener(listener: (state: object) => void) {
    phone.networkListeners.add(listener);
    return { remove: () => phone.networkListeners.delete(listener) };
  },
};
