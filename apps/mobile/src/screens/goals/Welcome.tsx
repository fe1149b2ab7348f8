import { DEFAULT_TARGETS, FREE_ANALYSES, STATEMENTS } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Headline, IconBadge, Notice, Row, Screen, Stack, type IconName } from '../../components';
import { CORNER, SHADOW, SPACE, themedStyles, useStackedLayout, type ColorName } from '../../theme';
import { formatAmount } from '../../utils/format';

const STEPS = [
  { icon: 'camera', fill: 'accent', text: 'Photograph any menu' },
  { icon: 'sparks', fill: 'yellow', text: 'See your Top 3 dishes' },
  { icon: 'cutlery', fill: 'mint', text: 'Log what you order' },
] as const satisfies { icon: IconName; fill: ColorName; text: string }[];

interface Props {
  onStart: () => void;
  onSkip: () => void;
}

export function Welcome({ onStart, onSkip }: Props): ReactElement {
  const styles = useStyles();
  const stacked = useStackedLayout();
  return (
    <Screen
      footer={
        <>
          <Button label="Set my goals" onPress={onStart} />
          <Button label="Skip" variant="link" onPress={onSkip} />
        </>
      }
    >
      <Stack gap="lg" style={styles.hero}>
        {STEPS.map(({ icon, fill, text }, index) => (
          <View key={text} style={{ transform: [{ rotate: index === 1 ? '1.5deg' : '-1.5deg' }] }}>
            <Row gap="md" style={styles.step}>
              {!stacked && <IconBadge icon={icon} fill={fill} size={40} />}
              <AppText variant="strong" fill>
                {text}
              </AppText>
            </Row>
          </View>
        ))}
      </Stack>
      <Headline
        eyebrow="Menu Calories"
        title="Know what to order, wherever you eat."
        text={`Your first ${FREE_ANALYSES} analyses are free, with no sign-up. If you skip, you start at ${formatAmount(DEFAULT_TARGETS.kcalTarget)} kcal and ${DEFAULT_TARGETS.proteinTargetG} g of protein a day.`}
      />
      <Notice text={STATEMENTS.disclaimer} />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xl,
    borderRadius: CORNER.hero,
    backgroundColor: palette.lavender,
  },
  step: { padding: SPACE.sm, borderRadius: CORNER.panel, backgroundColor: palette.surface, boxShadow: SHADOW.card },
}));
