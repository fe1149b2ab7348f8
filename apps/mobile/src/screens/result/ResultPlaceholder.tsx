import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState, Screen } from '../../components';
import { usePalette } from '../../theme';

interface Props {
  title: string;
  loading: boolean;
}

/** Stands in for a result that is still being read from the phone, or is no longer there. */
export function ResultPlaceholder({ title, loading }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Screen title={title}>
      {loading ? (
        <ActivityIndicator aria-label="Opening" color={palette.accentText} />
      ) : (
        <EmptyState
          icon="menu"
          title="This result can’t be opened"
          text="It is no longer on this phone. Go back and scan again."
        />
      )}
    </Screen>
  );
}
