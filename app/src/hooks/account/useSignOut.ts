import { countOf } from '@parlark/rules/format';
import { askToConfirm } from '../../components/common/feedback';
import { useAccount, useSession } from '../../contexts/appContexts';
import { OfflineError } from '../../services/api/errors';
import { useAction } from '../useAction';

/** Clears the account from the device, unless that would lose work that the server has not had. */
export function useSignOut(): () => void {
  const [session, { outbox, api }] = [useSession(), useAccount()];
  const countUnsent = (): number => outbox.queue.getState().writes.length;

  const signOut = useAction(async () => {
    const unsent = countUnsent();
    const isConfirmed = await askToConfirm({
      title: unsent > 0 ? 'Some scores haven’t been sent' : 'Sign out?',
      message:
        unsent > 0
          ? `This device holds ${countOf(unsent, 'unsent change')}. Nobody else sees them until you sign in here again, with a signal.`
          : 'Your rounds are safe in your account. Downloaded courses are cleared from this device.',
      confirmLabel: unsent > 0 ? 'Sign out anyway' : 'Sign out',
      danger: unsent > 0,
    });
    if (!isConfirmed) return;
    await session.end(countUnsent() > 0 ? 'keep' : 'erase');
    await api('POST /auth/logout', {}).catch((error: unknown) => {
      // With no signal the token is forgotten all the same, and Signed-in devices can end it later.
      if (!(error instanceof OfflineError)) throw error;
    });
  });
  return () => signOut.mutate();
}
