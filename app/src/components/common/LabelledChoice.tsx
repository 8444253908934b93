import type { ComponentProps, ReactNode } from 'react';
import { Choice } from './Choice';
import { ErrorText } from './ErrorText';
import { Labelled } from './Labelled';

export function LabelledChoice<Value>({
  error,
  ...choice
}: ComponentProps<typeof Choice<Value>> & { error?: string }): ReactNode {
  return (
    <Labelled label={choice.label}>
      <Choice {...choice} />
      <ErrorText message={error} />
    </Labelled>
  );
}
