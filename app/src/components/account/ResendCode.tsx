import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { ActionButton } from '../common/ActionButton';
import { notify } from '../common/feedback';

export function ResendCode({ send }: { send: () => Promise<unknown> }): ReactNode {
  const resend = useAction(() => send().then(() => notify('A new code is on its way. Check your spam folder too.')));
  return <ActionButton kind="quiet" label="Send a new code" busy={resend.isPending} onPress={resend.mutate} />;
}
