import type { ReactElement } from 'react';
import { AppText, Ring } from '../../components';
import { useTextScale } from '../../theme';

export function ScoreRing({ score }: { score: number }): ReactElement {
  return (
    <Ring share={score / 100} size={68 * Math.min(1.4, Math.max(1, useTextScale()))} color="mint">
      <AppText variant="heading">{score}</AppText>
      <AppText variant="tab">Fit</AppText>
    </Ring>
  );
}
