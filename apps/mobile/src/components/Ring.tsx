import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette, type ColorName } from '../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  color: ColorName;
  /** The figure. Pastels are too faint to carry it alone. */
  children: ReactNode;
}

export function Ring({ share, size, color, children }: Props): ReactElement {
  const palette = usePalette();
  const strokeWidth = Math.max(6, size * 0.085);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette[color]} strokeOpacity={0.24} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={palette[color]}
              strokeLinecap="round"
              strokeDasharray={[length * Math.min(1, share), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
