import type { ReactNode } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useIsPro } from '../../hooks/useMe';
import { go, navigationRef } from '../../navigation/go';
import { redeem, restorePro } from '../../services/billing/redeem';
import type { Offer } from '../../services/billing/types';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { notify } from '../common/feedback';
import { Loaded, type Loadable } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

const AWAITING_STORE = 'The store has yet to approve the payment. Pro starts as soon as it does.';

/** Back to whatever asked for Pro, unless the golfer has already moved on. */
function carryOn(message: string): void {
  notify(message);
  if (navigationRef.getCurrentRoute()?.name === 'Upgrade') go.back();
}

function BuyButton({ offer }: { offer: Offer }): ReactNode {
  const [{ billing }, account] = [useServices(), useAccount()];
  const buy = useAction(async () => {
    const result = await billing.purchase(account.userId);
    if (result === 'cancelled') return;
    if (result !== 'pending' && (await redeem(account, result))) carryOn('Welcome to Parlark Pro.');
    else notify(AWAITING_STORE);
  });
  return (
    <>
      <ActionButton
        icon="crown"
        label={offer.freeTrial ? 'Start free trial' : 'Get Pro'}
        busy={buy.isPending}
        onPress={buy.mutate}
      />
      <AppText type="caption" tone="onSurfaceVariant" align="center">
        Renews at {offer.price} each year until you cancel it in the store.
      </AppText>
    </>
  );
}

export function Checkout({ offer }: { offer: Loadable<Offer | null> }): ReactNode {
  return (
    <Loaded from={offer}>
      {(found) =>
        found ? (
          <BuyButton offer={found} />
        ) : (
          <Panel flush tone="notice">
            <MenuRow
              icon="information-outline"
              title="Pro can’t be bought on this device"
              detail="Subscribe in Parlark on an iPhone, and it works here too, on the same account."
            />
          </Panel>
        )
      }
    </Loaded>
  );
}

export function RestoreButton(): ReactNode {
  const [{ billing }, account, wasPro] = [useServices(), useAccount(), useIsPro()];
  const restore = useAction(async () => {
    if (!(await restorePro(account, billing))) notify('No current subscription was found for this account.');
    else if (wasPro) notify('Your subscription is up to date.');
    else carryOn('Parlark Pro is restored.');
  });
  return <ActionButton kind="outlined" label="Restore purchase" busy={restore.isPending} onPress={restore.mutate} />;
}
