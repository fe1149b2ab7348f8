import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNER, GUTTER, SPACE, themedStyles } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';

const RISE = 80;

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. iOS shows one at a time, so a sheet never opens another. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }, slide]}
        >
          <Row style={styles.padded}>
            <AppText variant="heading" role="heading" fill numberOfLines={3}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.padded}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    gap: SPACE.md,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingTop: SPACE.xl,
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
    backgroundColor: palette.canvas,
  },
  padded: { paddingHorizontal: GUTTER },
  content: { gap: SPACE.lg, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
}));
