import type { PastCard } from '@parlark/rules/round/past';
import { reviewRow, type Corrections, type ReviewedHole, type ReviewedNine } from '@parlark/rules/scorecard/review';
import type { ReadRow } from '@parlark/rules/scorecard/types';
import { useState } from 'react';
import { useMe } from '../useMe';
import type { CardReading } from './useCardReading';
import type { PastOuting } from './useSavePastRound';

export type RowOwner = Pick<PastCard, 'name' | 'userId' | 'handicapIndex'>;

interface Claim extends Corrections {
  row: ReadRow;
  owner: RowOwner;
}

export interface ClaimedRow extends Claim {
  nines: ReviewedNine[];
  holes: ReviewedHole[];
}

export interface RowClaims {
  /** The golfer's own comes first. */
  claimed: ClaimedRow[];
  own: ClaimedRow | undefined;
  /** Until the golfer has a row, every row is theirs to take. */
  unclaimed: { row: ReadRow; title: string }[];
  /** Whether reading the card again would throw work away. */
  isEdited: boolean;
  claimOwn: (row: ReadRow) => void;
  claim: (row: ReadRow, owner: RowOwner) => void;
  release: (row: ReadRow) => void;
  correct: (row: ReadRow, changes: Partial<Corrections>) => void;
}

/** Whose each row of a read card is, and what has been corrected. Corrections outlast a change of owner. */
export function useRowClaims({ rows, pars }: CardReading, outing: PastOuting): RowClaims {
  const { id: userId, displayName: name } = useMe();
  const [entries, setEntries] = useState(() =>
    rows.map((row): Omit<Claim, 'owner'> & { owner?: RowOwner } => {
      return { row, notation: row.notation, strokes: {}, owner: rows.length === 1 ? { userId, name } : undefined };
    }),
  );

  function change(row: ReadRow, changes: Partial<Claim>): void {
    setEntries((all) =>
      all.map((entry) =>
        entry.row === row ? { ...entry, ...changes, strokes: { ...entry.strokes, ...changes.strokes } } : entry,
      ),
    );
  }

  const claimed = entries.flatMap(({ owner, ...entry }) => {
    if (!owner) return [];
    const nines = reviewRow(entry.row, entry, outing, pars);
    return { ...entry, owner, nines, holes: nines.flatMap(({ holes }) => holes) };
  });
  const own = claimed.find(({ owner }) => owner.userId === userId);
  const partners = claimed.filter((entry) => entry !== own);
  return {
    claimed: own ? [own, ...partners] : partners,
    own,
    unclaimed: entries.flatMap(({ row, owner }, at) => (owner && own ? [] : { row, title: `Row ${at + 1}` })),
    isEdited: partners.length > 0 || entries.some(({ strokes }) => Object.keys(strokes).length > 0),
    claimOwn: (row) => change(row, { owner: { userId, name } }),
    claim: (row, owner) => change(row, { owner }),
    release: (row) => change(row, { owner: undefined }),
    correct: change,
  };
}
