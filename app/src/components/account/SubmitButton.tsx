import type { ReactNode } from 'react';
import type { Submission } from '../../hooks/useSubmit';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';

export function SubmitButton({ label, of }: { label: string; of: Submission }): ReactNode {
  return (
    <>
      {of.problem ? (
        <AppText role="alert" type="detail" tone="error">
          {of.problem}
        </AppText>
      ) : null}
      <ActionButton label={label} busy={of.isBusy} onPress={of.submit} />
    </>
  );
}
