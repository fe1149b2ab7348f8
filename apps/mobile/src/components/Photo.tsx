import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/** A diner's picture. It stays out of the image cache on disk, where a copy would outlive "Delete all data". */
export function Photo(props: ImageProps): ReactElement {
  return <Image cachePolicy="memory" {...props} />;
}
