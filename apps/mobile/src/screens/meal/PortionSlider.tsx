import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Stepper } from '../../components';
import { CORNER, TOUCH_SIZE, themedStyles } from '../../theme';
import { formatPortion } from '../../utils/format';

const RANGE = { min: 0.25, max: 3, step: 0.25 };
const THUMB = 28;

interface Props {
  value: number;
  onChange: (portion: number) => void;
}

/** Drag or tap the track, or use the buttons at its ends. */
export function PortionSlider({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [travel, setTravel] = useState(0);
  const { min, max, step } = RANGE;
  const set = (portion: number): void => onChange(Math.min(max, Math.max(min, Math.round(portion / step) * step)));
  const follow = ({ x }: { x: number }): void => set(min + ((x - THUMB / 2) / travel) * (max - min));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onStart(follow).onUpdate(follow),
    Gesture.Tap().runOnJS(true).onEnd(follow),
  );
  const reach = THUMB + (travel * (value - min)) / (max - min);
  const fill = useAnimatedStyle(() => ({ width: withTiming(reach, { duration: 90 }) }));

  return (
    <Stepper label="portion" {...RANGE} value={value} onChange={set}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Portion"
          aria-valuemin={min / step}
          aria-valuemax={max / step}
          aria-valuenow={value / step}
          aria-valuetext={formatPortion(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            set(value + (nativeEvent.actionName === 'increment' ? step : -step))
          }
          style={styles.slider}
          onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB))}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fill]}>
              <View style={styles.thumb} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </Stepper>
  );
}

const useStyles = themedStyles((palette) => ({
  slider: { flex: 1, height: TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: CORNER.round, backgroundColor: palette.hairline },
  fill: {
    height: 8,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.accent,
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: CORNER.round,
    borderWidth: 3,
    borderColor: palette.accentText,
    backgroundColor: palette.surface,
  },
}));
