import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, TONES, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { text, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: CORNER.panel,
  },
});
