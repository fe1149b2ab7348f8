import { CONSENT_STATEMENTS, STATEMENTS } from '@menu-calories/core';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button, Headline, IconButton, Notice, Row, Screen } from '../../components';
import { updateProfile } from '../../state';
import { CORNER, themedStyles } from '../../theme';
import { ExclusionToggles } from './ExclusionToggles';
import { TARGET_NAMES, type GoalsField } from './goalsDraft';
import { BodyFields, ChoiceField, TargetFields } from './GoalsFields';
import { useGoalsForm, type GoalsForm } from './useGoalsForm';
import { Welcome } from './Welcome';

interface Step {
  title: string;
  text?: string;
  fields: readonly GoalsField[];
  render: (form: GoalsForm) => ReactElement;
}

const STEPS: Step[] = [
  {
    title: 'First, a little about you',
    text: CONSENT_STATEMENTS.bodyData,
    fields: ['ageYears', 'sex', 'heightCm', 'weightKg'],
    render: (form) => <BodyFields form={form} />,
  },
  {
    title: 'How active is your week?',
    fields: ['activity'],
    render: (form) => <ChoiceField form={form} field="activity" />,
  },
  {
    title: 'What are you aiming for?',
    fields: ['goalMode'],
    render: (form) => <ChoiceField form={form} field="goalMode" />,
  },
  {
    title: 'Your daily targets',
    text: 'A starting point. Change them now, or later in Settings.',
    fields: TARGET_NAMES,
    render: (form) => (
      <>
        <TargetFields form={form} />
        <Notice text={STATEMENTS.disclaimer} />
      </>
    ),
  },
  { title: 'Anything you do not eat?', fields: [], render: () => <ExclusionToggles /> },
];

const WELCOME = -1;

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const form = useGoalsForm();
  const [index, setIndex] = useState(WELCOME);

  useEffect(() => {
    if (index === WELCOME || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => subscription.remove();
  }, [index]);

  // Skipping part-way keeps whatever is already complete.
  const finish = (): void => updateProfile({ ...form.change, onboarded: true });

  if (index === WELCOME) return <Welcome onStart={() => setIndex(0)} onSkip={finish} />;

  const { title, text, fields, render } = STEPS[index];
  const last = index === STEPS.length - 1;
  const next = (): void => (last ? finish() : setIndex(index + 1));
  return (
    <Screen
      key={index}
      footer={<Button label={last ? 'Finish' : 'Continue'} onPress={() => form.check(fields) && next()} />}
    >
      <Row gap="lg">
        <IconButton icon="back" label="Back" onPress={() => setIndex(index - 1)} />
        <View
          accessible
          role="progressbar"
          aria-label="Setup"
          aria-valuemin={0}
          aria-valuemax={STEPS.length}
          aria-valuenow={index + 1}
          style={styles.track}
        >
          <View style={[styles.progress, { flex: (index + 1) / STEPS.length }]} />
        </View>
        <Button label="Skip" variant="link" onPress={finish} />
      </Row>
      <Headline title={title} text={text} />
      {render(form)}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flex: 1, flexDirection: 'row', height: 9, borderRadius: CORNER.round, backgroundColor: palette.well },
  progress: { borderRadius: CORNER.round, backgroundColor: palette.accent },
}));
