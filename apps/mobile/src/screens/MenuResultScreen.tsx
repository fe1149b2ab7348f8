import { PICK_COUNT, scoreFit, STATEMENTS } from '@menu-calories/core';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  EstimateStatement,
  Field,
  Icon,
  ListRow,
  Notice,
  Pill,
  Screen,
  Stack,
  useBottomClearance,
} from '../components';
import type { ScreenProps } from '../navigation/routes';
import { useAllowanceLabel, useAnalysis, useDayBudget } from '../state';
import { GUTTER, SPACE, useStackedLayout } from '../theme';
import { formatCount } from '../utils/format';
import { findMenuNotices } from '../utils/menuNotices';
import { listBySection } from '../utils/menuRows';
import { DayLeft } from './result/DayLeft';
import { DishCard } from './result/DishCard';
import { DishRow } from './result/DishRow';
import { ResultPlaceholder } from './result/ResultPlaceholder';
import { useMenu } from './result/useMenu';

/** A list longer than this gets a search box. */
const SHORT_MENU = 20;

export function MenuResultScreen({ route }: ScreenProps<'MenuResult'>): ReactElement {
  const { analysisId } = route.params;
  const day = useDayBudget();
  const [rankedFor, setRankedFor] = useState(day);
  const { menu, loading } = useMenu(analysisId, rankedFor);
  const isDemo = useAnalysis(analysisId)?.kind === 'demo';
  const allowance = useAllowanceLabel();
  const stacked = useStackedLayout();
  const clearance = useBottomClearance();
  const [toggled, setToggled] = useState<boolean>();
  const [search, setSearch] = useState('');
  const expanded = toggled ?? menu?.picks.length === 0;
  const rows = useMemo(() => (menu && expanded ? listBySection(menu.dishes, search) : []), [menu, expanded, search]);
  if (!menu) return <ResultPlaceholder title="Your picks" loading={loading} />;

  const { picks, dishes } = menu;
  const excludedCount = dishes.filter((dish) => dish.excludedBy.length > 0).length;
  const outdated = picks.some((dish) => scoreFit(dish, day).score !== dish.fitScore);
  const header = (
    <Stack gap="md">
      <DayLeft />
      <EstimateStatement allergens />
      {findMenuNotices(menu, rankedFor, menu.asScanned).map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      {picks.map((dish) => (
        <DishCard key={dish.id} dish={dish} menu={menu} />
      ))}
      {outdated && (
        <Button variant="secondary" icon="retry" label="Rank for what is left now" onPress={() => setRankedFor(day)} />
      )}
      {picks.length > 0 && <AppText variant="small">{`${STATEMENTS.fitScore} Tap a score to see its parts.`}</AppText>}
      <ListRow
        title="All dishes found"
        detail={formatCount(dishes.length, 'item') + (excludedCount > 0 ? `, ${excludedCount} excluded` : '')}
        trailing={<Icon name={expanded ? 'collapse' : 'expand'} size={24} />}
        aria-expanded={expanded}
        onPress={() => setToggled(!expanded)}
      />
      {expanded && dishes.length > SHORT_MENU && (
        <Field
          hideLabel
          icon="search"
          label="Search this menu"
          placeholder="Search this menu"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {expanded && rows.length === 0 && <AppText>No dish matches. Try a shorter word.</AppText>}
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      title={picks.length === PICK_COUNT ? `Your Top ${PICK_COUNT}` : 'Your picks'}
      headerRight={!stacked && <Pill tone="plain" label={isDemo ? 'Demo' : allowance} />}
    >
      <FlatList
        data={rows}
        initialNumToRender={SHORT_MENU}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => (typeof row === 'string' ? `section ${row}` : row.id)}
        contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={expanded && picks.length > 0 ? <EstimateStatement allergens /> : null}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText variant="eyebrow" role="heading" style={styles.section}>
              {item}
            </AppText>
          ) : (
            <DishRow dish={item} menu={menu} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  header: { paddingBottom: SPACE.sm },
  section: { paddingVertical: SPACE.sm },
});
