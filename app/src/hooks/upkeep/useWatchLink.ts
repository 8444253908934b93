import { useEffect } from 'react';
import { reportFailure } from '../../components/common/feedback';
import { useAccount, useServices } from '../../contexts/appContexts';

/** Keeps the golfer's watch in step. The link's code loads only on a device that can have a watch. */
export function useWatchLink(): void {
  const account = useAccount();
  const { watch, serverUrl, onWake } = useServices();

  useEffect(() => {
    if (!watch) return;
    const linked = import('../../services/watch/watchLink')
      .then(({ linkWatch }) => linkWatch({ account, watch, serverUrl, onWake, onError: reportFailure }))
      .catch(reportFailure);
    return () => void linked.then((unlink) => unlink?.());
  }, [account, watch, serverUrl, onWake]);
}
