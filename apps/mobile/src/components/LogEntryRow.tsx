import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { entryAmounts, isAiEstimate, type LogEntry } from '../state';
import { formatAmount, formatPortion } from '../utils/format';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

const BADGES = {
  menu: { icon: 'cutlery', fill: 'accent' },
  makeItFit: { icon: 'wand', fill: 'lavender' },
  photo: { icon: 'camera', fill: 'protein' },
  recipe: { icon: 'recipes', fill: 'mint' },
  manual: { icon: 'edit', fill: 'yellow' },
} as const;

export function LogEntryRow({ entry }: { entry: LogEntry }): ReactElement {
  const navigation = useNavigation();
  const { kcal, kcalMin, kcalMax, proteinG } = entryAmounts(entry);
  const facts = [`${formatAmount(kcal)} kcal`, `${formatAmount(proteinG)} g protein`];
  if (entry.portion !== 1) facts.push(formatPortion(entry.portion));
  return (
    <ListRow
      title={entry.name}
      detail={facts.join(' · ')}
      leading={<IconBadge {...BADGES[entry.source]} />}
      onPress={() => navigation.navigate('LogEntryEdit', { date: entry.date, entryId: entry.id })}
    >
      {isAiEstimate(entry) && (
        <AppText variant="caption">
          AI estimate, {formatAmount(kcalMin)}–{formatAmount(kcalMax)} kcal
        </AppText>
      )}
    </ListRow>
  );
}
