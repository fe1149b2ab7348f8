import { CONSENT_STATEMENTS, STATEMENTS } from '@menu-calories/core';
import { askToConfirm, IconLine, Stack, type IconName } from '../../components';
import { setConsent } from '../../state';

export const NO_CONSENT_MESSAGE = 'Nothing was sent. Scans need your permission; the demo menu works without it.';

const POINTS: readonly [IconName, string][] = [
  ['upload', CONSENT_STATEMENTS.sent],
  ['server', CONSENT_STATEMENTS.destination],
  ['trash', CONSENT_STATEMENTS.kept],
  ['phone', CONSENT_STATEMENTS.bodyData],
  ['settings', CONSENT_STATEMENTS.withdraw],
  ['sparks', `Every result is an ${STATEMENTS.estimate}`],
];

/** Shows the consent sheet, and records a yes. */
export async function askForConsent(): Promise<boolean> {
  const agreed = await askToConfirm({
    title: 'May our AI read your pictures?',
    message: (
      <Stack gap="md">
        {POINTS.map(([icon, text]) => (
          <IconLine key={icon} large icon={icon} text={text} />
        ))}
      </Stack>
    ),
    confirmLabel: 'Allow',
    cancelLabel: 'Not now',
  });
  if (agreed) setConsent(true);
  return agreed;
}
