import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8787;

/** `EXPO_PUBLIC_API_URL`, or else the computer that serves the app in development. */
export function apiAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const host =
    Constants.expoConfig?.hostUri?.replace(/:\d+(\/.*)?$/, '') ?? globalThis.location?.hostname ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}
