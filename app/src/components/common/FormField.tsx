import type { ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & FieldProps;

/** A `Field` that belongs to a react-hook-form form, which focuses it when it is the first invalid one. */
export function FormField<Values extends FieldValues>({ control, name, rules, ...rest }: Props<Values>): ReactNode {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
