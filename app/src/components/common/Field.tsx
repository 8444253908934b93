import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { MAX_FONT_SCALE, TYPE } from '../../theme/type';
import { AppText } from './AppText';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control at the end of the input, such as a button that shows a password. */
  trailing?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

function getAccentTone(hasError: boolean, isFocused: boolean): Tone | undefined {
  if (hasError) return 'error';
  return isFocused ? 'primary' : undefined;
}

/**
 * A labelled text input with its error, or a hint, beneath it. Paper's `TextInput` truncates its label under large
 * text and logs a warning on the web.
 */
export function Field({ label, error, hint, trailing, ref, ...inputProps }: FieldProps): ReactNode {
  const { value, placeholder, style, onFocus, onBlur } = inputProps;
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const focusInput = (): void => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || Boolean(value);
  const accentTone = getAccentTone(Boolean(error), isFocused);
  const borderColor = colors[accentTone ?? 'outline'];

  return (
    <View>
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <View style={[styles.border, { borderColor, borderWidth: accentTone ? 2 : 1 }]} />
        <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
          {isLabelRaised && (
            <AppText aria-hidden type="caption" tone={accentTone ?? 'onSurfaceVariant'}>
              {label}
            </AppText>
          )}
          <TextInput
            {...inputProps}
            ref={input}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholder={isLabelRaised ? placeholder : label}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            selectionColor={Platform.select({ ios: colors.primary })}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: colors.onSurface }, isLabelRaised && style]}
          />
        </Pressable>
        {trailing}
      </View>
      {error || hint ? (
        <AppText
          type="detail"
          tone={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
          style={styles.below}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.chip },
  // A separate layer, so that a wider border does not move the text.
  border: { position: 'absolute', inset: 0, borderRadius: RADIUS.chip, pointerEvents: 'none' },
  content: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    padding: 0,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  below: { marginTop: SPACE.xs, marginHorizontal: SPACE.xs },
});
