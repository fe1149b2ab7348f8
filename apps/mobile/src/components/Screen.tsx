import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, SPACE, TAB_BAR_HEIGHT, TOUCH_SIZE, themedStyles } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';

/** The room that scrolling content leaves at its foot, to clear the floating tab bar or the home bar. */
export function useBottomClearance(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + SPACE.xxl + (inTabs ? TAB_BAR_HEIGHT : 0);
}

interface Props {
  /** Gives the screen a header with a back button. A tab has none, and starts with a `Headline`. */
  title?: string;

  headerRight?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that scrolls by itself: it then adds `GUTTER` and `useBottomClearance`. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, headerRight, footer, scroll = true, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.canvas}>
      <View style={[styles.column, { paddingTop: insets.top + (title === undefined ? SPACE.sm : 0) }]}>
        {title !== undefined && (
          <Row style={styles.header}>
            <IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />
            <AppText variant="figure" role="heading" centered fill>
              {title}
            </AppText>
            <View style={styles.headerRight}>{headerRight}</View>
          </Row>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACE.lg : clearance }]}
          >
            {children}
          </ScrollView>
        ) : (
          <Stack fill>{children}</Stack>
        )}
        {footer && (
          <Stack gap="sm" style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }]}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  canvas: { flex: 1, backgroundColor: palette.canvas },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  headerRight: { minWidth: TOUCH_SIZE, alignItems: 'flex-end' },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: GUTTER, paddingTop: SPACE.sm },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm },
}));
