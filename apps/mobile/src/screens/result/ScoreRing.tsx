import type { ReactElement } from 'react';
import { AppText, Ring } from '../../components';
import { useTextScale } from '../../theme';
import { GOOD_FIT } from '../../utils/menuNotices';

export function ScoreRing({ score, excluded }: { score: number; excluded?: boolean }): ReactElement {
  const size = 68 * Math.min(1.4, Math.max(1, useTextScale()));
  return (
    <Ring share={score / 100} size={size} color={excluded ? 'spent' : score < GOOD_FIT ? 'yellow' : 'mint'}>
      <AppText variant="heading" color={excluded ? 'muted' : 'ink'}>
        {score}
      </AppText>
      <AppText variant="tab">Fit</AppText>
    </Ring>
  );
}
