import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Stack } from './Layout';

interface Props {
  title: string;
  /** The small capitalised label above it. */
  eyebrow?: string;
  text?: string;
}

export function Headline({ title, eyebrow, text }: Props): ReactElement {
  return (
    <Stack gap="xs">
      {eyebrow !== undefined && <AppText variant="eyebrow">{eyebrow}</AppText>}
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {text !== undefined && <AppText>{text}</AppText>}
    </Stack>
  );
}
