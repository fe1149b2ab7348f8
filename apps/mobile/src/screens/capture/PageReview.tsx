import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Stack, Touchable, Photo } from '../../components';
import type { PreparedPage } from '../../device';
import { CORNER, SPACE, themedStyles } from '../../theme';

interface Props {
  pages: readonly PreparedPage[];
  onRemove: (page: PreparedPage) => void;
}

/** The pictures about to be sent: one large, and a strip to move between them. */
export function PageReview({ pages, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const [chosen, setChosen] = useState<PreparedPage>();
  const shown = chosen && pages.includes(chosen) ? chosen : pages[pages.length - 1];
  return (
    <Stack fill gap="md">
      <View style={styles.frame}>
        <Photo
          source={shown.uri}
          contentFit="contain"
          accessibilityLabel="Your picture"
          style={StyleSheet.absoluteFill}
        />
        <IconButton icon="trash" label="Remove this picture" style={styles.remove} onPress={() => onRemove(shown)} />
      </View>
      {pages.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Pages" style={styles.strip}>
          {pages.map((page, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={`Page ${index + 1}`}
              aria-checked={page === shown}
              style={[styles.thumbnail, page === shown && styles.current]}
              onPress={() => setChosen(page)}
            >
              <Photo source={page.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            </Touchable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, minHeight: 220, overflow: 'hidden', borderRadius: CORNER.hero, backgroundColor: palette.well },
  remove: { position: 'absolute', top: SPACE.md, right: SPACE.md },
  strip: { justifyContent: 'center' },
  thumbnail: {
    width: 48,
    height: 60,
    overflow: 'hidden',
    borderRadius: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  current: { borderWidth: 3, borderColor: palette.accentText },
}));
