import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, themedStyles, usePalette, type ColorName } from '../theme';

interface Props {
  /** Shares of the whole width, from the left. */
  parts: readonly { share: number; color: ColorName }[];
}

/** Decoration: its figure is always printed beside it. */
export function Bar({ parts }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={useStyles().track}>
      {parts.map(({ share, color }, index) => (
        <View
          key={index}
          style={{ width: `${100 * Math.min(1, Math.max(0, share))}%`, backgroundColor: palette[color] }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: CORNER.round,
    backgroundColor: palette.hairline,
  },
}));
