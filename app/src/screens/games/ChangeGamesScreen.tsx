import { nameOf } from '@parlark/rules/games/catalogue';
import { withLineUp } from '@parlark/rules/games/lineUp';
import { repeatGames, requirePlayableGames } from '@parlark/rules/games/setup';
import type { GameTerms } from '@parlark/rules/games/types';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { askToConfirm } from '../../components/common/feedback';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { useMainAction } from '../../components/footer/mainAction';
import { GamesSetup } from '../../components/games/GamesSetup';
import { WithRound } from '../../components/round/WithRound';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import { go } from '../../navigation/go';

/** Resolves to true without a question when no removed game has calls to lose. */
async function confirmRemovals(record: RoundRecord, keptGames: readonly GameTerms[]): Promise<boolean> {
  const removed = record.games.find(
    ({ id, calls = [] }) => calls.some(({ isOn }) => isOn) && !keptGames.some((game) => game.id === id),
  );
  if (!removed) return true;
  return askToConfirm({
    title: `Remove ${nameOf(removed)}?`,
    message: 'The picks, presses and other calls made in it go too. That cannot be undone.',
    confirmLabel: 'Remove',
    danger: true,
  });
}

function ChangeGames({ record }: { record: RoundRecord }): ReactNode {
  const { rounds } = useAccount();
  const { id: roundId, courseName } = record.round;
  const [changed, setChanged] = useState<GameTerms[] | null>(null);
  const markSaved = useConfirmLeaving(changed !== null, 'Your changes to the games will be lost.');
  const draft = { ...record, games: changed ?? repeatGames(record) };

  const save = useAction(async () => {
    requirePlayableGames(draft);
    if (!(await confirmRemovals(record, draft.games))) return;
    const games = draft.games.map((game) => withLineUp(game, record.players));
    const input = { params: { id: roundId }, body: { games } };
    await rounds.change({ route: 'PUT /rounds/:id/games', input, label: `Your games at ${courseName}`, roundId });
    markSaved();
    go.backTo('RoundGames', { roundId });
  });
  useMainAction({ label: 'Save', icon: 'check', onPress: () => save.mutate() });

  return (
    <Page header={<PageHeader title="Change games" />}>
      <AppText type="detail" tone="onSurfaceVariant">
        A change counts from the first hole, for everyone in the round.
      </AppText>
      <GamesSetup record={draft} existing={repeatGames(record)} onChange={setChanged} />
    </Page>
  );
}

export function ChangeGamesScreen({ roundId }: { roundId: string }): ReactNode {
  return <WithRound roundId={roundId} title="Change games" Screen={ChangeGames} />;
}
