import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CORNER, SHADOW, SPACE, TOUCH_SIZE, themedStyles, usePalette, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'ink',
  danger: 'danger',
  link: 'accentText',
} as const satisfies Record<string, ColorName>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** 46 high rather than 56, for use inside a card. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={compact || variant === 'link' ? 'label' : 'strong'} color={color} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by a screen reader in place of the icon. */
  label: string;
}

export function IconButton({ icon, label, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[useStyles().round, style]} {...rest}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.hero,
  },
  compact: { minHeight: 46, paddingHorizontal: SPACE.md },
  primary: { backgroundColor: palette.accent, boxShadow: SHADOW.glow },
  secondary: { backgroundColor: palette.surface, borderWidth: 1.5, borderColor: palette.well },
  danger: { borderWidth: 1.5, borderColor: palette.danger },
  link: { minHeight: TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0, gap: 6 },
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
}));
