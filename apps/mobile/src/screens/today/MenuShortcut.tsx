import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, IconBadge, ListRow } from '../../components';
import { startDemoMenu } from '../../data/demoMenu';
import { useRecentAnalyses, useToday } from '../../state';
import { SPACE } from '../../theme';

/** The demo menu, and the way back to the menu on the table without a trip through History. */
export function MenuShortcut(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const latest = useRecentAnalyses().find(({ kind, status }) => kind === 'menu' && status === 'done');
  return (
    <Card gap="xs" style={styles.card}>
      {latest && format(latest.createdAt, 'yyyy-MM-dd') === today && (
        <>
          <ListRow
            title="Your last menu"
            detail={`Scanned at ${format(latest.createdAt, 'p')}. Free to reopen.`}
            leading={<IconBadge icon="history" fill="mint" />}
            onPress={() => navigation.navigate('MenuResult', { analysisId: latest.id })}
          />
          <Divider />
        </>
      )}
      <ListRow
        title="Demo menu"
        detail="See your Top 3. Uses no analysis."
        leading={<IconBadge icon="menu" fill="yellow" />}
        onPress={async () => navigation.navigate('MenuResult', { analysisId: await startDemoMenu() })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
