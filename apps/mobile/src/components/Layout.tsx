import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, themedStyles, useStackedLayout } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the rest of its parent. */
  fill?: boolean;
}

export function Stack({ gap, fill, style, ...rest }: StackProps): ReactElement {
  return <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Aligns children to the top rather than the middle. */
  top?: boolean;
  /** Pushes the first and last children to the ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, top, spread, style, ...rest }: RowProps): ReactElement {
  const rowStyle = [styles.row, wrap && styles.wrap, top && styles.top, spread && styles.spread, style];
  return <Stack gap={gap} style={rowStyle} {...rest} />;
}

/** Equal columns that become a stack at large text sizes. */
export function Columns({
  gap = 'md',
  children,
}: Pick<StackProps, 'gap'> & { children: (ReactElement | false)[] }): ReactElement {
  const stacked = useStackedLayout();
  return (
    <Stack gap={gap} style={!stacked && styles.columns}>
      {children
        .filter((child) => !!child)
        .map((child, index) => (
          <Stack key={child.key ?? index} fill={!stacked}>
            {child}
          </Stack>
        ))}
    </Stack>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});

const useStyles = themedStyles((palette) => ({ divider: { height: 1, backgroundColor: palette.hairline } }));
