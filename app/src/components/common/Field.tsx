import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from './AppText';

export interface FieldProps extends Omit<TextInputProps, 'error' | 'label'> {
  label: string;
  error?: string;
  hint?: string;
}

/** A labelled text input with its error, or a hint, beneath it. */
export function Field({ label, error, hint, style, ...rest }: FieldProps): ReactNode {
  const backgroundColor = useColors().surface;
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[{ backgroundColor }, style]}
        {...rest}
      />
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
  outline: { borderRadius: RADIUS.chip },
  below: { marginTop: SPACE.xs, marginHorizontal: SPACE.xs },
});
