import { problemWith } from '@parlark/rules/credentials';
import { LIMITS } from '@parlark/rules/limits';
import { useState, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TYPE } from '../../theme/type';
import type { FieldProps } from '../common/Field';
import { FormField } from '../common/FormField';
import { IconAction } from '../common/IconAction';

interface Props<Values extends FieldValues> extends Partial<FieldProps> {
  control: Control<Values>;
  name: Path<Values>;
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return (
    <FormField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      rules={{ validate: problemWith.email }}
      {...AS_TYPED}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { isNew?: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      label="Password"
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${LIMITS.passwordLength.min} characters. A few words work well.` : undefined}
      rules={{ validate: isNew ? problemWith.newPassword : problemWith.password }}
      trailing={
        <IconAction
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? 'Hide what you typed' : 'Show what you typed'}
          tone="onSurfaceVariant"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...AS_TYPED}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return (
    <FormField
      label="Code"
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.digits}
      rules={{ validate: problemWith.code }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  digits: { ...TYPE.figure, letterSpacing: 6 },
});
