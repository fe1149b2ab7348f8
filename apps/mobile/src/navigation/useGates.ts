import { PLUS_ANALYSES_PER_MONTH, type AnalysisKind } from '@menu-calories/core';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { showToast } from '../components';
import { askForConsent, NO_CONSENT_MESSAGE } from '../screens/capture/consent';
import { checkGates, useEntitlement } from '../state';

type Next = { kind: AnalysisKind } | { analysisId: string };

export function describePlusUsedUp(): string {
  const { periodEnd } = useEntitlement.getState();
  const reset = periodEnd ? ` They reset on ${format(periodEnd, 'MMMM d')}.` : '';
  return `You have used this month’s ${PLUS_ANALYSES_PER_MONTH} analyses.${reset}`;
}

interface Gates {
  startCapture: (kind: AnalysisKind) => Promise<void>;
  retryAnalysis: (analysisId: string) => Promise<void>;
}

/** The ways into an analysis, each behind the checks for connection, quota and consent. */
export function useGates(): Gates {
  const navigation = useNavigation();

  async function pass(next: Next): Promise<void> {
    const gate = await checkGates();
    if (gate === 'offline') return showToast('Needs connection. Recipes, History and the demo menu still work.');
    if (gate === 'plusUsedUp') return showToast(describePlusUsedUp());
    if (gate === 'paywall') return navigation.navigate('Paywall', next);
    if (gate === 'consent' && !(await askForConsent())) return showToast(NO_CONSENT_MESSAGE);
    if ('kind' in next) navigation.navigate('Capture', next);
    else navigation.navigate('Analyzing', next);
  }

  return { startCapture: (kind) => pass({ kind }), retryAnalysis: (analysisId) => pass({ analysisId }) };
}
