import { Linking } from 'react-native';

export const canOpenSystemSettings: boolean = true;

export function openSystemSettings(): void {
  void Linking.openSettings();
}
