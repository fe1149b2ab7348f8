import { askTheServer, type ExclusionKey } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Card, Sheet } from '../../components';

interface Props {
  dishName: string;
  exclusions: readonly ExclusionKey[];
  onClose: () => void;
}

/** Large enough to hold up across a noisy table. */
export function AskSheet({ dishName, exclusions, onClose }: Props): ReactElement {
  return (
    <Sheet title="Ask your server" onClose={onClose}>
      <Card>
        <AppText variant="heading" selectable>{`“${askTheServer(dishName, exclusions)}”`}</AppText>
      </Card>
      <AppText variant="small">
        Say it or show it. A menu rarely lists every ingredient, and only the kitchen knows what shares a pan.
      </AppText>
    </Sheet>
  );
}
