import { STATS, type StatId } from '@parlark/rules/stats/definitions';
import { formatSize, roundsToNothing } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';

export function formatChange(id: StatId, change: number): string {
  const { unit } = STATS[id];
  return roundsToNothing(change, unit) ? 'Level' : `${change > 0 ? '▲' : '▼'} ${formatSize(change, unit)}`;
}

/** A stat's move since the period before. It says better or worse in words, since up is not always good. */
export function Change({ id, change }: { id: StatId; change: number | null }): ReactNode {
  if (change === null) return null;
  const gain = roundsToNothing(change, STATS[id].unit) ? 0 : change * STATS[id].direction;
  const verdict = gain === 0 ? null : gain > 0 ? 'better' : 'worse';
  return (
    <AppText type="caption" weight="semibold" align="right" tone={verdict ?? 'onSurfaceVariant'}>
      {formatChange(id, change)} {verdict}
    </AppText>
  );
}
