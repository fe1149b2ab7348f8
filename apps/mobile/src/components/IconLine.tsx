import type { ReactElement } from 'react';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
  /** Body size rather than small print. */
  large?: boolean;
}

/** A sentence led by an icon. */
export function IconLine({ icon, text, color = 'body', large }: Props): ReactElement {
  return (
    <Row top gap={large ? 'md' : 'sm'}>
      <Icon name={icon} size={large ? 22 : 17} color={large ? 'accentText' : color} />
      <AppText fill variant={large ? 'body' : 'small'} color={color}>
        {text}
      </AppText>
    </Row>
  );
}
