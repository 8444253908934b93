import { countOf } from '@parlark/rules/format';
import { LIMITS } from '@parlark/rules/limits';
import type { ReadRow } from '@parlark/rules/scorecard/types';
import { useState, type ReactNode } from 'react';
import type { ClaimedRow, RowClaims } from '../../hooks/pastRound/useRowClaims';
import { useSavePastRound, type PastOuting } from '../../hooks/pastRound/useSavePastRound';
import { useAction } from '../../hooks/useAction';
import { askToConfirm } from '../common/feedback';
import { IconAction } from '../common/IconAction';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { useMainAction } from '../footer/mainAction';
import { HoleCheck } from './HoleCheck';
import { OwnerSheet } from './OwnerSheet';
import { RowPreview } from './RowPreview';
import { RowReview } from './RowReview';

interface Props {
  claims: RowClaims;
  outing: PastOuting;
  /** With the date, course or tee. It stops the save. */
  problem: string | null;
  onSaved: (roundId: string) => void;
}

interface Place {
  row: ReadRow;
  hole: number;
}

const TOTALS_DIFFER = {
  title: 'A total does not match',
  message: 'The holes add up to another number than the one on the card. A hole may be misread, or the card misadded.',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Look again',
};

function Status({ toCheck }: { toCheck: number }): ReactNode {
  return (
    <Panel flush tone={toCheck > 0 ? 'notice' : 'totals'}>
      {toCheck > 0 ? (
        <MenuRow
          icon="alert-circle-outline"
          title={`${countOf(toCheck, 'hole')} to check`}
          detail="Fill in or confirm each before saving."
        />
      ) : (
        <MenuRow icon="check-circle" title="Ready to save" detail="Tap any number to change it." />
      )}
    </Panel>
  );
}

/** The claimed rows, to correct and save, and the rest, to give to partners. */
export function CardReview({ claims, outing, problem, onSaved }: Props): ReactNode {
  const { claimed, unclaimed } = claims;
  const savePastRound = useSavePastRound();
  const [open, setOpen] = useState<Place>();
  const [offered, setOffered] = useState<ReadRow>();
  const toCheck = claimed.flatMap(({ row, holes }) =>
    holes.flatMap(({ hole, needsCheck }) => (needsCheck ? { row, hole } : [])),
  );
  const nameOf = (entry: ClaimedRow): string => (entry === claimed[0] ? 'You' : entry.owner.name);

  const save = useAction(async () => {
    if (problem) throw new Error(problem);
    const addsUp = claimed.every(({ nines }) => nines.every(({ disputedTotal }) => disputedTotal === null));
    if (!addsUp && !(await askToConfirm(TOTALS_DIFFER))) return;
    const [own, ...guests] = claimed.map(({ owner, holes }) => ({
      ...owner,
      scores: holes.map(({ strokes }) => ({ strokes })),
    }));
    onSaved(await savePastRound({ ...outing, source: 'photo', scores: own?.scores, guests }));
  });
  useMainAction(
    toCheck.length > 0
      ? { label: `Check ${toCheck.length}`, icon: 'pencil', onPress: () => setOpen(toCheck[0]) }
      : { label: 'Save', icon: 'check', onPress: () => save.isPending || save.mutate() },
  );

  const openRow = claimed.find(({ row }) => row === open?.row);
  const openHole = openRow?.holes.find(({ hole }) => hole === open?.hole);
  return (
    <>
      <Status toCheck={toCheck.length} />
      {claimed.map((entry, at) => (
        <RowReview
          key={at}
          title={nameOf(entry)}
          claimed={entry}
          action={
            claimed.length + unclaimed.length > 1 && (
              <IconAction
                icon={at === 0 ? 'swap-horizontal' : 'account-remove'}
                label={at === 0 ? 'Choose another row as yours' : `Leave out ${entry.owner.name}`}
                onPress={() => claims.release(entry.row)}
              />
            )
          }
          onPick={(hole) => setOpen({ row: entry.row, hole })}
          onNotation={(notation) => claims.correct(entry.row, { notation })}
        />
      ))}
      {unclaimed.length > 0 && claimed.length < LIMITS.players.max && (
        <Section title="Add your partners">
          {unclaimed.map(({ row, title }) => (
            <RowPreview key={title} row={row} title={title} icon="account-plus" onPress={() => setOffered(row)} />
          ))}
        </Section>
      )}

      {openRow && openHole && (
        <HoleCheck
          {...openHole}
          who={nameOf(openRow)}
          onStrokes={(strokes) => {
            claims.correct(openRow.row, { strokes: { [openHole.hole]: strokes } });
            const next = toCheck.find(({ row, hole }) => row !== openRow.row || hole !== openHole.hole);
            setOpen(openHole.needsCheck ? next : undefined);
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
      {offered && (
        <OwnerSheet
          takenUserIds={claimed.flatMap(({ owner }) => owner.userId ?? [])}
          onPick={(owner) => {
            claims.claim(offered, owner);
            setOffered(undefined);
          }}
          onClose={() => setOffered(undefined)}
        />
      )}
    </>
  );
}
