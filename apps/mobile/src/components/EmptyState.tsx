import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Layout';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <Stack gap="lg" style={styles.frame}>
      <Stack gap="sm" style={styles.words}>
        <IconBadge icon={icon} size={64} fill="yellow" />
        <AppText variant="heading" centered>
          {title}
        </AppText>
        <AppText centered>{text}</AppText>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { paddingVertical: SPACE.xl }, words: { alignItems: 'center' } });
