import type { ComponentProps, ReactElement } from 'react';
import { CORNER, SHADOW, SPACE, themedStyles } from '../theme';
import { Stack } from './Layout';

export function Card({ gap = 'md', style, ...rest }: ComponentProps<typeof Stack>): ReactElement {
  return <Stack gap={gap} style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: { padding: SPACE.lg, borderRadius: CORNER.card, backgroundColor: palette.surface, boxShadow: SHADOW.card },
}));
