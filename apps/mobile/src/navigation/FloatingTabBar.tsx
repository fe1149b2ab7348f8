import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../components';
import { COLUMN_WIDTH, CORNER, SHADOW, SPACE, TAB_BAR_HEIGHT, themedStyles, useScheme } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'home',
  Recipes: 'recipes',
  History: 'history',
  Settings: 'settings',
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <View pointerEvents="box-none" style={[styles.anchor, { bottom: insets.bottom + SPACE.sm }]}>
      <View style={styles.capsule}>
        <BlurView intensity={34} tint={scheme} style={[StyleSheet.absoluteFill, styles.frost]} />
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const selected = index === state.index;
            const color = selected ? 'accentText' : 'muted';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={selected}
                style={[styles.tab, selected && styles.selected]}
                onPress={() => navigation.navigate(name)}
              >
                <Icon name={ICONS[name as keyof TabRoutes]} size={24} color={color} />
                <AppText variant="tab" color={color}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { position: 'absolute', left: 14, right: 14, alignItems: 'center' },
  capsule: { width: '100%', maxWidth: COLUMN_WIDTH, borderRadius: CORNER.round, boxShadow: SHADOW.raised },
  frost: { borderRadius: CORNER.round, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 6,
    borderRadius: CORNER.round,
    backgroundColor: palette.glass,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: CORNER.round },
  selected: { backgroundColor: palette.accentWash },
}));
