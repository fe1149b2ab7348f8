import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { PictureError, UNREADABLE_PICTURE } from './PictureError';

/** The system's own picker, which needs no permission. Empty when it is dismissed. */
export async function pickFromLibrary(limit: number): Promise<string[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 1,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  } catch (cause) {
    throw new PictureError(UNREADABLE_PICTURE, { cause });
  }
}

/** What was picked after Android had closed the app behind the picker. */
export async function takePendingPick(): Promise<string[]> {
  const result = await getPendingResultAsync().catch(() => null);
  return (result && 'assets' in result && result.assets?.map(({ uri }) => uri)) || [];
}
