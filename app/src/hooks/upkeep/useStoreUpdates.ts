import { useEffect } from 'react';
import { reportFailure } from '../../components/common/feedback';
import { useAccount, useServices } from '../../contexts/appContexts';
import { deliverWaiting } from '../../services/billing/redeem';

/** Delivers renewals, and purchases that were paid for while the app was closed or had no signal. */
export function useStoreUpdates(): void {
  const account = useAccount();
  const { billing, onWake } = useServices();

  useEffect(() => {
    const deliver = (): void => void deliverWaiting(account, billing).catch(reportFailure);
    deliver();
    const stops = [billing.onChange(deliver), onWake(deliver)];
    return () => stops.forEach((stop) => stop());
  }, [account, billing, onWake]);
}
