import { sideOf, sidesOf, sidesScored } from '@parlark/rules/scorecard/review';
import type { ReactNode } from 'react';
import type { CardReading } from '../../hooks/pastRound/useCardReading';
import type { PastRoundDraft } from '../../hooks/pastRound/usePastRoundDraft';
import { useRowClaims, type RowClaims } from '../../hooks/pastRound/useRowClaims';
import type { PastOuting } from '../../hooks/pastRound/useSavePastRound';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { askToConfirm } from '../common/feedback';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { useMainAction } from '../footer/mainAction';
import { PastRoundFields } from '../pastRound/PastRoundFields';
import { CardReview } from './CardReview';
import { PhotoPage } from './PhotoPage';
import { RowPreview } from './RowPreview';

interface Props {
  reading: CardReading;
  draft: PastRoundDraft;
  /** The draft's, or while it has none, the one that the photo was read for. */
  outing: PastOuting;
  onRetake: () => void;
  onMark: () => void;
}

const START_AGAIN = {
  title: 'Read the card again?',
  message: 'Your corrections and partners will be cleared.',
  confirmLabel: 'Read again',
  cancelLabel: 'Keep editing',
};

function OwnRowChoice({ claims, onMark }: { claims: RowClaims; onMark: () => void }): ReactNode {
  useMainAction({ label: 'Not here', icon: 'fit-to-screen-outline', onPress: onMark });
  return (
    <Section title="Tap your row">
      {claims.unclaimed.map(({ row, title }) => (
        <RowPreview key={title} row={row} title={title} icon="chevron-right" onPress={() => claims.claimOwn(row)} />
      ))}
    </Section>
  );
}

/** From the rows that were read to a saved round. */
export function ReadCard({ reading, draft, outing, onRetake, onMark }: Props): ReactNode {
  const claims = useRowClaims(reading, outing);
  const markSaved = useConfirmLeaving(true, 'The scores read from your card are not saved yet.');
  const unlessKept = (startAgain: () => void) => (): void =>
    void Promise.resolve(!claims.isEdited || askToConfirm(START_AGAIN)).then((isSure) => isSure && startAgain());

  if (!claims.own) {
    return (
      <PhotoPage key="choice" onRetake={unlessKept(onRetake)}>
        <OwnRowChoice claims={claims} onMark={unlessKept(onMark)} />
      </PhotoPage>
    );
  }

  const [scoredSide, otherSide] = sidesScored(claims.own.row);
  const isHalfMissing = otherSide === undefined && sidesOf(outing.holes).length === 2;
  const scoredNine = {
    groundHoles: outing.groundHoles,
    holes: outing.holes.filter((hole) => sideOf(hole) === scoredSide),
  };
  return (
    <PhotoPage onRetake={unlessKept(onRetake)}>
      {isHalfMissing && scoredSide !== undefined && (
        <Panel>
          <AppText type="title">Scores were found on only the {scoredSide === 0 ? 'front' : 'back'} nine</AppText>
          <ActionButton label="I played just those nine" onPress={() => draft.change({ routing: scoredNine })} />
          <ActionButton kind="outlined" label="Mark both nines on the photo" onPress={unlessKept(onMark)} />
        </Panel>
      )}
      <CardReview
        claims={claims}
        outing={outing}
        problem={draft.outing ? draft.dateProblem : 'Choose the course and tee first.'}
        onSaved={(roundId) => {
          markSaved();
          go.fromHome('RoundSummary', { roundId });
        }}
      />
      <Section title="Where and when">
        <PastRoundFields draft={draft} />
      </Section>
      <ActionButton kind="quiet" label="Wrong cells? Mark them yourself" onPress={unlessKept(onMark)} />
    </PhotoPage>
  );
}
