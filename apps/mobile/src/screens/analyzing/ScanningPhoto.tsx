import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Photo } from '../../components';
import { CORNER, SHADOW, SPACE, themedStyles } from '../../theme';

const HEIGHT = 260;

/** The diner's picture under a sweeping line. The line shows that we are working, not how far we are. */
export function ScanningPhoto({ uri }: { uri: string | undefined }): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue<number>(SPACE.lg);
  useEffect(() => offset.set(withRepeat(withTiming(HEIGHT - SPACE.xxl, { duration: 1400 }), -1, true)), [offset]);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <View style={styles.frame}>
      <Photo source={uri} accessibilityLabel="Your picture" style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.line, sweep]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignSelf: 'center',
    width: 200,
    height: HEIGHT,
    marginVertical: SPACE.xl,
    overflow: 'hidden',
    borderRadius: CORNER.hero,
    borderWidth: 6,
    borderColor: palette.surface,
    backgroundColor: palette.well,
    boxShadow: SHADOW.raised,
  },
  line: { height: 4, backgroundColor: palette.accent, boxShadow: `0 0 18px 6px ${palette.accent}` },
}));
