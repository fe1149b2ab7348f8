import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { AppText } from './AppText';
import { Stack } from './Layout';

/** A titled group on a long screen. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="md" style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.sm } });
