import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  /** A thumbnail or an `IconBadge`. */
  leading?: ReactNode;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
}

/** A row that opens something. */
export function ListRow({ title, detail, leading, trailing, children, style, ...rest }: Props): ReactElement {
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {leading}
      <Stack fill>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && <AppText variant="small">{detail}</AppText>}
        {children}
      </Stack>
      {trailing ?? <Icon name="forward" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 56, paddingVertical: SPACE.sm },
});
