import { bodySchema, CONSENT_STATEMENTS } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Button, IconLine, Screen, Section, showToast } from '../../components';
import { updateProfile } from '../../state';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { hasNoBody, TARGET_NAMES } from './goalsDraft';
import { BodyFields, ChoiceField, TargetFields } from './GoalsFields';
import { useGoalsForm } from './useGoalsForm';

export function GoalsScreen(): ReactElement {
  const form = useGoalsForm();
  const leave = useDiscardGuard(form.changed);
  const [firstError] = Object.values(form.errors);

  function save(): void {
    form.check([...TARGET_NAMES, ...(hasNoBody(form.draft) ? [] : bodySchema.keyof().options)]);
    if (!form.change) return;
    updateProfile(form.change);
    showToast('Goals saved.');
    leave();
  }

  return (
    <Screen
      title="Goals and profile"
      footer={
        <>
          {firstError && (
            <AppText variant="small" color="danger" centered>
              Not saved yet. Check the fields marked above.
            </AppText>
          )}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <TargetFields form={form} />
      <Section title="About you">
        <IconLine icon="lock" text={`Optional, and used only to suggest targets. ${CONSENT_STATEMENTS.bodyData}`} />
        <BodyFields form={form} />
      </Section>
      <Section title="Activity">
        <ChoiceField form={form} field="activity" />
      </Section>
      <Section title="Goal">
        <ChoiceField form={form} field="goalMode" />
      </Section>
    </Screen>
  );
}
