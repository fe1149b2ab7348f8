import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText, Button, Card, Headline, IconLine, Pill, Row, Screen, showToast, Photo } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { describePlusUsedUp } from '../navigation/useGates';
import { cancelAnalysis, runAnalysis, useAnalysis, useEntitlement, usePageUri, type Outcome } from '../state';
import { CORNER, themedStyles, usePalette } from '../theme';
import { explainSetback, type Setback } from './analyzing/explainSetback';
import { ScanningPhoto } from './analyzing/ScanningPhoto';
import { askForConsent, NO_CONSENT_MESSAGE } from './capture/consent';

const WORDS = {
  menu: { title: 'Reading your menu…', text: 'Finding each dish and weighing it against the rest of your day.' },
  photo: { title: 'Looking at your plate…', text: 'Recognizing the food and estimating its calories and macros.' },
};

export function AnalyzingScreen({ navigation, route }: ScreenProps<'Analyzing'>): ReactElement {
  const { analysisId } = route.params;
  const styles = useStyles();
  const palette = usePalette();
  const kind = useAnalysis(analysisId)?.kind === 'photo' ? 'photo' : 'menu';
  const uri = usePageUri(analysisId);
  const [setback, setSetback] = useState<Setback>();
  const [attempt, setAttempt] = useState(0);

  function retry(): void {
    setSetback(undefined);
    setAttempt(attempt + 1);
  }

  const onOutcome = useEffectEvent(async (outcome: Outcome) => {
    if (outcome.status === 'done')
      return navigation.replace(kind === 'menu' ? 'MenuResult' : 'MealResult', { analysisId });
    const reason = outcome.status === 'pending' ? outcome.reason : undefined;
    if (reason === 'quota') {
      if (!useEntitlement.getState().isPlus) return navigation.replace('Paywall', { analysisId });
      return setSetback({ ...outcome, message: describePlusUsedUp() });
    }
    if (reason !== 'consent') return setSetback(outcome);
    if (await askForConsent()) return retry();
    showToast(NO_CONSENT_MESSAGE);
    navigation.goBack();
  });

  useEffect(() => {
    let left = false;
    void runAnalysis(analysisId).then((outcome) => {
      if (!left) void onOutcome(outcome);
      else if (outcome.status === 'done') showToast('It had just finished. The result is in History.');
      else showToast('Cancelled. No analysis was used, and you can retry from History.');
    });
    // Cancel, the back button and the back gesture all end here, so nobody pays for a result that they left.
    return navigation.addListener('beforeRemove', () => {
      left = true;
      cancelAnalysis(analysisId);
    });
  }, [analysisId, attempt, navigation]);

  if (!setback) {
    return (
      <Screen title="Analyzing" footer={<Button variant="secondary" label="Cancel" onPress={navigation.goBack} />}>
        <ScanningPhoto uri={uri} />
        <Headline eyebrow="One moment" {...WORDS[kind]} />
        <Row gap="md">
          <ActivityIndicator aria-label="Analyzing" color={palette.accentText} />
          <AppText variant="small" fill>
            This usually takes a few seconds. Cancelling costs nothing.
          </AppText>
        </Row>
      </Screen>
    );
  }

  const { title, text, tips, next } = explainSetback(setback, kind);
  const actions = {
    retry: { icon: 'retry', label: 'Try again', onPress: retry },
    retake: { icon: 'camera', label: 'Retake', onPress: () => navigation.replace('Capture', { kind }) },
    scanMenu: {
      icon: 'scan',
      label: 'Scan as a menu',
      onPress: () => navigation.replace('Capture', { kind: 'menu', uris: uri ? [uri] : undefined }),
    },
  } as const;
  return (
    <Screen title={kind === 'menu' ? 'Menu scan' : 'Meal photo'} footer={<Button {...actions[next]} />}>
      <Headline title={title} text={text} />
      <Pill tone="plain" icon="sparks" label="No analysis was used" />
      <Photo source={uri} contentFit="contain" accessibilityLabel="Your picture" style={styles.photo} />
      {tips.length > 0 && (
        <Card>
          {tips.map(([icon, tip]) => (
            <IconLine key={tip} large icon={icon} text={tip} />
          ))}
        </Card>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  photo: { height: 200, borderRadius: CORNER.card, backgroundColor: palette.well },
}));
