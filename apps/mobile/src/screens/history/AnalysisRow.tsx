import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, askToConfirm, Icon, IconBadge, IconButton, Pill, Row, Stack, Touchable } from '../../components';
import { deleteAnalysis, failureOf, usePageUri, useToday, type Analysis } from '../../state';
import { localDate } from '../../state/today';
import { CORNER, SHADOW, SPACE, themedStyles, useStackedLayout } from '../../theme';
import { formatDay } from '../../utils/dates';

const KINDS = { menu: 'Menu', photo: 'Meal photo', demo: 'Demo menu' };
const THUMBNAIL = 68;

function Thumbnail({ analysis }: { analysis: Analysis }): ReactElement {
  const styles = useStyles();
  const uri = usePageUri(analysis.id);
  if (analysis.kind === 'demo') return <IconBadge icon="menu" fill="lavender" size={THUMBNAIL} />;
  return (
    <View aria-hidden style={styles.thumbnail}>
      {/* No disk cache: a second copy there would outlive the scan's deletion. */}
      {uri && <Image source={{ uri }} alt="" cachePolicy="memory" contentPosition="top" style={styles.picture} />}
    </View>
  );
}

interface Props {
  analysis: Analysis;
  onOpen: (analysis: Analysis) => void;
}

export function AnalysisRow({ analysis, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const stacked = useStackedLayout();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the end of a drag also counts as a press.
  const swiped = useRef(false);
  const { kind, status, title, createdAt } = analysis;
  const when = `${formatDay(localDate(new Date(createdAt)), useToday())}, ${format(createdAt, 'p')}`;

  async function confirmAndDelete(): Promise<void> {
    const agreed = await askToConfirm({
      title: 'Delete this scan?',
      message: 'Its photo and result leave this phone. Anything that you logged from it stays in your log.',
      confirmLabel: 'Delete scan',
      destructive: true,
    });
    swipeable.current?.close();
    if (agreed) await deleteAnalysis(analysis);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.frame}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableOpen={() => void confirmAndDelete()}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Icon name="trash" size={24} color="danger" />
        </View>
      )}
    >
      <Row style={styles.card}>
        <Touchable testID="scan-row" style={styles.open} onPress={() => !swiped.current && onOpen(analysis)}>
          {!stacked && <Thumbnail analysis={analysis} />}
          <Stack fill gap="xs">
            <AppText variant="strong" numberOfLines={2}>
              {status === 'failed' ? failureOf(analysis).message : title || KINDS[kind]}
            </AppText>
            <AppText variant="small">{status === 'pending' ? when : `${KINDS[kind]} · ${when}`}</AppText>
            {status === 'pending' && <Pill tone="warning" icon="retry" label="Pending. Tap to retry" />}
            {status === 'failed' && <Pill label="Not counted" />}
          </Stack>
        </Touchable>
        <IconButton
          icon="trash"
          label={`Delete ${KINDS[kind].toLowerCase()} from ${when}`}
          style={styles.delete}
          onPress={() => void confirmAndDelete()}
        />
      </Row>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { borderRadius: CORNER.card, boxShadow: SHADOW.card },
  card: { padding: SPACE.md, paddingRight: SPACE.xs, gap: 0, backgroundColor: palette.surface },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  delete: { borderWidth: 0 },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.dangerWash },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: CORNER.small,
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
  picture: { flex: 1 },
}));
