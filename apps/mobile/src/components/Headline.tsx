import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Stack } from './Layout';

interface Props {
  title: string;
  /** The small capitalised label above it. */
  eyebrow?: string;
  text?: string;
}

export function Headline({ title, eyebrow, text }: Props): ReactElement {
  return (
    <Stack gap="xs" style={styles.headline}>
      {eyebrow !== undefined && <AppText variant="eyebrow">{eyebrow}</AppText>}
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {text !== undefined && <AppText>{text}</AppText>}
    </Stack>
  );
}

const styles = StyleSheet.create({ headline: { maxWidth: '100%' } });
