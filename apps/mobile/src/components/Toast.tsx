import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { COLUMN_WIDTH, CORNER, GUTTER, SHADOW, SPACE, TAB_BAR_HEIGHT, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const SHOWN_MS = 6000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View pointerEvents="box-none" style={[styles.anchor, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACE.xl }]}>
      <Row role="alert" pointerEvents="box-none" style={styles.toast}>
        <AppText variant="label" color="onInverse" fill style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="label" color="inverseAccent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.panel,
    backgroundColor: palette.inverse,
    boxShadow: SHADOW.raised,
  },
  message: { paddingVertical: SPACE.md, pointerEvents: 'none' },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
