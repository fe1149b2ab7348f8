import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '../theme';
import { useBottomClearance } from './Screen';

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A long list of cards that fills a `Screen` with `scroll={false}`. */
export function CardList<T>(props: FlashListProps<T>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // A new first row must come into view, and the default would scroll past it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom }}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACE.md }, header: { paddingBottom: SPACE.lg } });
