import { PAID_FEATURES, type PaidFeature } from '@parlark/rules/pro';
import type { ReactNode } from 'react';
import { useIsPro } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { StateMessage } from '../common/StateMessage';

export function ProOnly({ feature, children }: { feature: PaidFeature; children: ReactNode }): ReactNode {
  const { title, detail } = PAID_FEATURES[feature];
  const action = { label: 'See Parlark Pro', onPress: () => go.to('Upgrade', { feature }) };
  return useIsPro() ? (
    children
  ) : (
    <StateMessage icon="lock-outline" title={`${title}, with Parlark Pro`} detail={`${detail}.`} action={action} />
  );
}
