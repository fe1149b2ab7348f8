import type { Box } from '@menu-calories/core';
import type { ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, Screen, Stack, Photo } from '../components';
import { DEMO_IMAGE } from '../data/demoMenu';
import type { ScreenProps } from '../navigation/routes';
import { useAnalysis, usePageUri, useResult } from '../state';
import { CORNER, SPACE, themedStyles } from '../theme';
import { frameAround, WHOLE_PAGE } from '../utils/closeUp';
import { ResultPlaceholder } from './result/ResultPlaceholder';

const TITLE = 'See on menu';
const CLOSE_UP_ASPECT = 2;

/** Where a part of the page falls inside a frame that shows `view` of it. */
function place(part: Box, view: Box): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * (part.x - view.x)) / view.width}%`,
    top: `${(100 * (part.y - view.y)) / view.height}%`,
    width: `${(100 * part.width) / view.width}%`,
    height: `${(100 * part.height) / view.height}%`,
  };
}

interface MarkedPageProps extends Pick<ImageProps, 'source' | 'accessibilityLabel' | 'onLoad'> {
  box: Box;
  view: Box;
  pageAspect: number;
}

function MarkedPage({ box, view, pageAspect, ...image }: MarkedPageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { aspectRatio: (pageAspect * view.width) / view.height }]}>
      <View style={place(WHOLE_PAGE, view)}>
        <Photo {...image} contentFit="fill" allowDownscaling={false} style={StyleSheet.absoluteFill} />
      </View>
      <View testID="dish-mark" style={place(box, view)}>
        <View style={view === WHOLE_PAGE ? styles.spotlight : styles.highlighter} />
      </View>
    </View>
  );
}

export function SeeOnMenuScreen({ route }: ScreenProps<'SeeOnMenu'>): ReactElement {
  const { analysisId, dishId } = route.params;
  const analysis = useAnalysis(analysisId);
  const stored = useResult(analysisId);
  const dish = stored.status === 'ready' ? stored.result.dishes.find(({ id }) => id === dishId) : undefined;
  const page = dish?.page ?? 0;
  const uri = usePageUri(analysisId, page);
  const [pageAspect, setPageAspect] = useState(3 / 4);
  if (!analysis || !dish?.box) return <ResultPlaceholder title={TITLE} loading={stored.status === 'loading'} />;

  const shared = { source: analysis.kind === 'demo' ? DEMO_IMAGE : uri, box: dish.box, pageAspect };
  return (
    <Screen title={TITLE}>
      <Stack gap="xs">
        <AppText variant="eyebrow">
          {analysis.pageCount > 1 ? `We read this on page ${page + 1} of ${analysis.pageCount}` : 'We read this as'}
        </AppText>
        <AppText variant="heading" role="heading">
          {dish.name}
        </AppText>
        {!!dish.description && <AppText variant="small">{dish.description}</AppText>}
      </Stack>
      <MarkedPage
        {...shared}
        view={frameAround(dish.box, pageAspect, CLOSE_UP_ASPECT)}
        accessibilityLabel={`Close-up of ${dish.name}`}
      />
      <MarkedPage
        {...shared}
        view={WHOLE_PAGE}
        accessibilityLabel="The whole page, with this dish marked"
        onLoad={({ source }) => setPageAspect(source.width / source.height)}
      />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: CORNER.panel,
    backgroundColor: palette.well,
    boxShadow: `0 0 0 1px ${palette.outline}`,
  },
  // An outline would cover the description under the name.
  highlighter: { flex: 1, borderRadius: SPACE.xs, backgroundColor: palette.accent, opacity: 0.4 },
  // Pink inside dark, so that the mark shows on any paper.
  spotlight: {
    position: 'absolute',
    inset: -4,
    borderRadius: SPACE.xs,
    borderWidth: 2.5,
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.onAccent}, 0 0 0 2000px rgba(43, 43, 48, 0.22)`,
  },
}));
