import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Ring } from '../../components';
import { useTextScale } from '../../theme';
import { GOOD_FIT } from '../../utils/menuNotices';

export function ScoreRing({ score, excluded }: { score: number; excluded?: boolean }): ReactElement {
  const size = 58 * Math.min(1.5, Math.max(1, useTextScale()));
  return (
    <View style={styles.score}>
      <AppText variant="tab">{'Fit Score '}</AppText>
      <Ring share={score / 100} size={size} color={excluded ? 'spent' : score < GOOD_FIT ? 'yellow' : 'mint'}>
        <AppText variant="heading" color={excluded ? 'muted' : 'ink'}>
          {score}
        </AppText>
      </Ring>
    </View>
  );
}

// The caption is read first and drawn last.
const styles = StyleSheet.create({ score: { flexDirection: 'column-reverse', alignItems: 'center', gap: 2 } });
