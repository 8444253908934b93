import type { ComponentProps, ReactNode } from 'react';
import { Choice } from '../common/Choice';
import { ErrorText } from '../common/ErrorText';
import { Labelled } from '../common/Labelled';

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
