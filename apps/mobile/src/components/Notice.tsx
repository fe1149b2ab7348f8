import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE, TONES, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';

interface Props {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
  /** Has a screen reader announce it when it appears. */
  alert?: boolean;
  children?: ReactNode;
}

/** A tinted panel for something that the diner should know before going on. */
export function Notice({ title, text, tone = 'plain', icon = 'info', alert, children }: Props): ReactElement {
  const colors = TONES[tone];
  return (
    <Row top role={alert ? 'alert' : undefined} style={[styles.notice, { backgroundColor: usePalette()[colors.fill] }]}>
      <Icon name={icon} size={18} color={colors.text} />
      <Stack fill>
        {title !== undefined && (
          <AppText variant="label" color={colors.text === 'body' ? 'ink' : colors.text}>
            {title}
          </AppText>
        )}
        {text !== undefined && (
          <AppText variant="small" color={colors.text}>
            {text}
          </AppText>
        )}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.md, borderRadius: CORNER.small } });
