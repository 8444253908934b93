import type { ReactNode } from 'react';
import type { Submission } from '../../hooks/useSubmit';
import { ActionButton } from './ActionButton';
import { ErrorText } from './ErrorText';

export function SubmitButton({ label, of }: { label: string; of: Submission }): ReactNode {
  return (
    <>
      <ErrorText message={of.problem} />
      <ActionButton label={label} busy={of.isBusy} onPress={of.submit} />
    </>
  );
}
