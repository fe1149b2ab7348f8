import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  fill?: Extract<ColorName, 'accent' | 'protein' | 'mint' | 'yellow' | 'lavender'>;
}

/** An icon on a pastel tile. */
export function IconBadge({ icon, size = 44, fill = 'accent' }: Props): ReactElement {
  const tile = { width: size, height: size, borderRadius: size * 0.36, backgroundColor: usePalette()[fill] };
  return (
    <View style={[styles.badge, tile]}>
      <Icon name={icon} size={size / 2} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
