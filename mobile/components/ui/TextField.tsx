import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  /** `inset` is the filled look of search and message boxes. */
  variant?: 'outline' | 'inset';
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  /** The height of an empty multiline field, in lines. It grows with its text. */
  minLines?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const LINE = 22;
const PADDING = 12;

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  variant = 'outline',
  trailing,
  minLines = 3,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  const described =
    Platform.OS === 'web'
      ? { 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined }
      : { accessibilityHint: note };
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="quiet">
          {label}
        </Text>
      )}
      <View style={[styles.box, styles[variant], focused && styles.focused, error ? styles.invalid : undefined]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} tone="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...described}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && [styles.multiline, { minHeight: minLines * LINE + 2 * PADDING }]]}
        />
        {trailing}
      </View>
      {note ? (
        <Text id={noteId} role={error ? 'alert' : undefined} variant="detail" tone={error ? 'red' : 'quiet'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

// The box shows focus, and a browser's textarea only grows with its text when asked to.
const webInput: object = Platform.OS === 'web' ? { outlineStyle: 'none' } : {};
const webMultiline: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

const useStyles = makeStyles(({ colors, font, radius, size }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  outline: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.inset },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  icon: { marginLeft: 14, marginRight: -4 },
  input: {
    ...webInput,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 14,
    paddingVertical: PADDING,
    fontFamily: font.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { ...webMultiline, lineHeight: LINE, maxHeight: 8 * LINE + 2 * PADDING, textAlignVertical: 'top' },
}));
