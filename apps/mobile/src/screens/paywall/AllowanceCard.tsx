import { analysesLeft, FREE_ANALYSES, PLUS_ANALYSES_PER_MONTH } from '@menu-calories/core';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Card, Pill, Row, Stack } from '../../components';
import { useAllowanceLabel, useEntitlement } from '../../state';

/** The plan, the analyses left and the reset date. */
export function AllowanceCard({ children }: { children?: ReactNode }): ReactElement {
  const entitlement = useEntitlement();
  const left = useAllowanceLabel();
  const { isPlus, plan, periodEnd } = entitlement;
  const allowance = isPlus ? PLUS_ANALYSES_PER_MONTH : FREE_ANALYSES;
  return (
    <Card>
      <Stack gap="xs">
        <Row spread wrap>
          <AppText variant="strong">{isPlus ? `Plus, ${plan}` : 'Free plan'}</AppText>
          <Pill label={left} tone="accent" icon="scan" />
        </Row>
        <AppText variant="small">
          {allowance - analysesLeft(entitlement)} of {allowance}{' '}
          {isPlus ? 'analyses used this month' : 'free analyses used'}
        </AppText>
        {periodEnd && <AppText variant="small">Resets on {format(periodEnd, 'MMMM d, yyyy')}</AppText>}
      </Stack>
      {children}
    </Card>
  );
}
