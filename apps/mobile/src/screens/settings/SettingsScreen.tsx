import { CONSENT_STATEMENTS, STATEMENTS } from '@menu-calories/core';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import {
  AppText,
  askToConfirm,
  Button,
  Card,
  Divider,
  Headline,
  IconBadge,
  ListRow,
  Screen,
  Section,
  showToast,
  ToggleRow,
} from '../../components';
import { deleteAllData, setConsent, useEntitlement, useProfile } from '../../state';
import { formatAmount } from '../../utils/format';
import { askForConsent } from '../capture/consent';
import { ExclusionToggles } from '../goals/ExclusionToggles';
import { AllowanceCard } from '../paywall/AllowanceCard';

async function confirmAndDelete(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Delete all data?',
    message:
      'This deletes your goals, log, scans and photos from this phone, withdraws your AI permission, and has our server ' +
      'delete your results. It cannot be undone. It does not cancel Plus or reset your count of analyses.',
    confirmLabel: 'Delete everything',
    destructive: true,
  });
  if (!agreed) return;
  await deleteAllData().then(
    () => showToast('All data deleted.'),
    () => showToast('Some data could not be deleted. Try again.'),
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { kcalTarget, proteinTargetG, aiConsent } = useProfile();
  const isPlus = useEntitlement((entitlement) => entitlement.isPlus);
  return (
    <Screen>
      <Headline eyebrow="Menu Calories" title="Settings" />
      <Card>
        <ListRow
          title="Goals and profile"
          detail={`${formatAmount(kcalTarget)} kcal · ${proteinTargetG} g protein`}
          leading={<IconBadge icon="edit" fill="mint" />}
          onPress={() => navigation.navigate('Goals')}
        />
      </Card>
      <Section title="Subscription">
        <AllowanceCard>
          {!isPlus && (
            <Button compact label="Get or restore Plus" icon="crown" onPress={() => navigation.navigate('Paywall')} />
          )}
        </AllowanceCard>
      </Section>
      <Section title="Exclusions">
        <ExclusionToggles />
      </Section>
      <Section title="AI and privacy">
        <Card gap="sm">
          <ToggleRow
            label="Send pictures to our AI"
            detail={`Needed to scan a menu or a meal. ${CONSENT_STATEMENTS.bodyData}`}
            value={aiConsent}
            onChange={(wanted) => (wanted ? void askForConsent() : setConsent(false))}
          />
          <Divider />
          <ListRow title="How estimates work" onPress={() => navigation.navigate('HowEstimatesWork')} />
        </Card>
      </Section>
      <Section title="Disclaimer">
        <AppText>{STATEMENTS.disclaimer}</AppText>
      </Section>
      <Button label="Delete all data" variant="danger" icon="trash" onPress={() => void confirmAndDelete()} />
      <AppText variant="caption" centered>
        Version {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
