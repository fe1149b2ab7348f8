import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconBadge, ListRow } from '../../components';
import { startDemoMenu } from '../../data/demoMenu';
import { useRecentAnalyses, useToday } from '../../state';
import { SPACE } from '../../theme';

function Shortcut(props: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow {...props} />
    </Card>
  );
}

/** The way back to the menu on the table, without a trip through History. */
export function LastMenuShortcut(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const latest = useRecentAnalyses().find(({ kind, status }) => kind === 'menu' && status === 'done');
  if (!latest || format(latest.createdAt, 'yyyy-MM-dd') !== today) return null;
  return (
    <Shortcut
      title="Your last menu"
      detail={`From ${format(latest.createdAt, 'p')}. Free to reopen.`}
      leading={<IconBadge icon="history" fill="mint" />}
      onPress={() => navigation.navigate('MenuResult', { analysisId: latest.id })}
    />
  );
}

export function DemoShortcut(): ReactElement {
  const navigation = useNavigation();
  return (
    <Shortcut
      title="Demo menu"
      detail="See your Top 3. Uses no analysis."
      leading={<IconBadge icon="menu" fill="yellow" />}
      onPress={async () => navigation.navigate('MenuResult', { analysisId: await startDemoMenu() })}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
