import type { ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

/** Asks for the mailed code until the address is confirmed, and never stands in the way of a round. */
export function ConfirmEmailPrompt(): ReactNode {
  if (useMe().emailConfirmed) return null;
  return (
    <Panel flush tone="notice">
      <MenuRow
        icon="email-outline"
        title="Confirm your e-mail"
        detail="Enter the code we sent you"
        onPress={() => go.to('ConfirmEmail')}
      />
    </Panel>
  );
}
