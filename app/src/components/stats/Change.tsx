import { STATS, type StatId } from '@parlark/rules/stats/definitions';
import { formatSize, roundsToNothing } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';

/** It says better or worse in words, since up is not always good. Null for a change too small to show. */
function describe(id: StatId, change: number): { text: string; verdict: 'better' | 'worse' | null } | null {
  const { unit, direction } = STATS[id];
  if (roundsToNothing(change, unit)) return null;
  const move = `${change > 0 ? '▲' : '▼'} ${formatSize(change, unit)}`;
  if (direction === 0) return { text: move, verdict: null };
  const verdict = change * direction > 0 ? 'better' : 'worse';
  return { text: `${move} ${verdict}`, verdict };
}

export function changeSince(before: string, id: StatId, change: number): string {
  const described = describe(id, change);
  return described ? `${described.text} than ${before}` : `Level with ${before}`;
}

/** A stat's move since the period before. */
export function Change({ id, change }: { id: StatId; change: number | null }): ReactNode {
  if (change === null) return null;
  const described = describe(id, change);
  return (
    <AppText type="caption" weight="semibold" align="right" tone={described?.verdict ?? 'onSurfaceVariant'}>
      {described?.text ?? 'Level'}
    </AppText>
  );
}
