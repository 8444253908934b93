import { countOf } from '@parlark/rules/format';
import { officialRecordNote } from '@parlark/rules/official/notes';
import { requireOwnCard } from '@parlark/rules/round/access';
import { blankHoleCount } from '@parlark/rules/round/progress';
import type { RoundRecord } from '@parlark/rules/round/types';
import { askToConfirm, notify, reportFailure } from '../../components/common/feedback';
import { useAccount } from '../../contexts/appContexts';
import { go } from '../../navigation/go';
import { finishingWrite } from '../../services/rounds/roundWrites';

interface RoundEnding {
  /** Finishes every card for a scorer, and otherwise the golfer's own. */
  finish(): void;
  finishOwn(): void;
  remove(): void;
}

/** The ways a round ends. Each asks first when something would be left blank or lost. */
export function useRoundEnding(record: RoundRecord): RoundEnding {
  const { rounds, userId } = useAccount();
  const { id: roundId, courseName } = record.round;
  const own = requireOwnCard(record.players, userId);

  async function finish(isForAll: boolean): Promise<void> {
    const cards = isForAll ? record.players.filter(({ status }) => status === 'in_progress') : [own];
    const blanks = blankHoleCount(record, cards);
    const partners = cards.filter((card) => card !== own && card.userId !== null);
    const sentences = [
      `${countOf(blanks, 'hole is', 'holes are')} missing a score.`,
      ...partners.map(({ name }) => `${name}’s card is finished too.`),
      'You can still correct your card afterwards.',
    ];
    const question = {
      title: isForAll ? 'Finish the round?' : 'Finish your card?',
      message: sentences.join(' '),
      confirmLabel: 'Finish',
      cancelLabel: 'Keep playing',
    };
    if (blanks > 0 && !(await askToConfirm(question))) return;
    await rounds.change(finishingWrite(record.round, { isForAll }));
    go.fromHome('RoundSummary', { roundId });
  }

  async function remove(): Promise<void> {
    const isShared = record.players.some((player) => player.userId !== null && player !== own);
    const consequences = [
      'It leaves your handicap, stats and trophies, and cannot be brought back.',
      isShared && 'Your partners keep their cards and the games.',
      officialRecordNote(own),
    ];
    const message = consequences.filter(Boolean).join(' ');
    if (!(await askToConfirm({ title: 'Delete this round?', message, confirmLabel: 'Delete', danger: true }))) return;
    const label = `Deleting your round at ${courseName}`;
    await rounds.change({ route: 'DELETE /rounds/:id', input: { params: { id: roundId } }, label, roundId });
    go.fromHome('Home');
    notify('Round deleted.');
  }

  return {
    finish: () => void finish(own.isScorer).catch(reportFailure),
    finishOwn: () => void finish(false).catch(reportFailure),
    remove: () => void remove().catch(reportFailure),
  };
}
