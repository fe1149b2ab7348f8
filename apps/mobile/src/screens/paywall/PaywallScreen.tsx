import { PLUS_ANALYSES_PER_MONTH, type Plan } from '@menu-calories/core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  Headline,
  IconLine,
  Notice,
  OptionCard,
  Screen,
  showToast,
  Stack,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useEntitlement } from '../../state';
import { AllowanceCard } from './AllowanceCard';
import { usePurchase } from './usePurchase';

const PLANS: Record<Plan, { label: string; period: string }> = {
  monthly: { label: 'Monthly', period: 'a month' },
  yearly: { label: 'Yearly', period: 'a year' },
};

const BENEFITS = ['Menus and meal photos alike', 'Make It Fit for one dish a menu', 'Saved results reopen for free'];

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { offers, simulated, working, problem, unconfirmed, buy, restore } = usePurchase();
  const [chosen, setChosen] = useState<Plan>('monthly');
  const isPlus = useEntitlement((entitlement) => entitlement.isPlus);
  const { kind, analysisId } = route.params ?? {};

  // Follows the server's word, whether that comes from this purchase or from a receipt that was delivered late.
  useEffect(() => {
    if (!isPlus) return;
    showToast('Plus is on.');
    if (analysisId) navigation.replace('Analyzing', { analysisId });
    else if (kind) navigation.replace('Capture', { kind });
    else navigation.goBack();
  }, [isPlus, kind, analysisId, navigation]);

  return (
    <Screen
      title="Plus"
      footer={
        <>
          {problem && <Notice alert tone="warning" icon="warning" text={problem} />}
          <Button
            label={`Buy Plus ${chosen}`}
            busy={working === 'buy'}
            disabled={!!working || unconfirmed || offers.length === 0}
            onPress={() => buy(chosen)}
          />
        </>
      }
    >
      <Card>
        <Headline eyebrow="Menu Calories Plus" title={`${PLUS_ANALYSES_PER_MONTH} new analyses every month`} />
        {BENEFITS.map((text) => (
          <IconLine key={text} large icon="check" text={text} />
        ))}
      </Card>
      <AllowanceCard />
      <Stack gap="sm" role="radiogroup" aria-label="Plan">
        {offers.map(({ plan, price }) => (
          <OptionCard
            key={plan}
            label={PLANS[plan].label}
            detail={`${price} ${PLANS[plan].period}`}
            selected={plan === chosen}
            onPress={() => setChosen(plan)}
          />
        ))}
      </Stack>
      {simulated && <Notice text="Purchases are simulated in this version. Nothing is charged, and nothing renews." />}
      <Button
        label="Restore purchase"
        variant="link"
        busy={working === 'restore'}
        disabled={!!working}
        onPress={restore}
      />
      <AppText variant="small" centered>
        Unused analyses do not roll over. Goals, recipes, history, day totals and the demo menu stay free.
      </AppText>
    </Screen>
  );
}
