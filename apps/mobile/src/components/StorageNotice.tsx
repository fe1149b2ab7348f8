import { listWords } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissUnreadable, retryWrites, useStorageProblems } from '../state';
import { GUTTER, SPACE, themedStyles } from '../theme';
import { Button } from './Button';
import { Notice } from './Notice';

/** Sits above every screen while a change is unsaved or something stored could not be read. */
export function StorageNotice(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { unreadable, unsaved } = useStorageProblems();
  if (!unsaved && unreadable.length === 0) return null;
  const { title, text, action, onPress } = unsaved
    ? {
        title: 'Your latest changes are not saved yet',
        text: 'Keep the app open and free some space on this phone.',
        action: 'Save again',
        onPress: () => void retryWrites(),
      }
    : {
        title: `We could not read ${listWords(unreadable, 'or')}`,
        text: 'It was left untouched, and new changes are saved beside it.',
        action: 'Dismiss',
        onPress: dismissUnreadable,
      };
  return (
    <View style={[styles.band, { paddingTop: insets.top + SPACE.sm }]}>
      <Notice alert tone="danger" icon="warning" title={title} text={text}>
        <Button label={action} variant="link" style={styles.action} onPress={onPress} />
      </Notice>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  band: { paddingHorizontal: GUTTER, backgroundColor: palette.canvas },
  action: { alignSelf: 'flex-start' },
}));
