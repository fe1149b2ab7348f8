import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { CORNER, SPACE, TYPE, themedStyles, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as for a search box. */
  hideLabel?: boolean;
  icon?: IconName;
  unit?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, icon, unit, hint, error, onFocus, onBlur, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs">
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      <Row style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={TYPE.input.maxScale}
          placeholderTextColor={palette.muted}
          style={[TYPE.input.style, styles.input]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {!!unit && <AppText color="muted">{unit}</AppText>}
      </Row>
      {!!(error || hint) && (
        <AppText variant="small" role={error ? 'alert' : undefined} color={error ? 'danger' : 'muted'}>
          {error || hint}
        </AppText>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.small,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accentText, boxShadow: `0 0 0 1px ${palette.accentText}` },
  invalid: { borderColor: palette.danger },
  // The box shows the focus, so the browser's own ring is switched off.
  input: { flex: 1, minWidth: 0, minHeight: 50, color: palette.ink, outlineStyle: 'solid', outlineWidth: 0 },
}));
