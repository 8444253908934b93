import { PAID_FEATURES, type PaidFeature } from '@parlark/rules/pro';
import type { ReactNode } from 'react';
import type { IconName } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

const ICONS: Record<PaidFeature, IconName> = {
  games: 'dice-multiple',
  greenMaps: 'slope-uphill',
  shots: 'map-marker-plus',
  deepStats: 'chart-line',
  benchmarks: 'scale-balance',
  scorecardPhoto: 'camera',
  watchPlay: 'watch',
};

/** `first` is the feature that the golfer was reaching for. */
export function ProFeatures({ first }: { first?: PaidFeature }): ReactNode {
  const features = (Object.keys(PAID_FEATURES) as PaidFeature[]).sort(
    (a, b) => Number(b === first) - Number(a === first),
  );
  return (
    <Panel flush>
      {features.map((feature) => (
        <MenuRow key={feature} icon={ICONS[feature]} {...PAID_FEATURES[feature]} />
      ))}
      <MenuRow icon="eye-off" title="No ads" detail="Nothing on the page but your golf" />
    </Panel>
  );
}
