import type { JoinChoices } from '@parlark/contract/groups';
import { countOf } from '@parlark/rules/format';
import { useState, type ReactNode } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { OptionList, type ListOption } from '../common/OptionList';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { StateMessage } from '../common/StateMessage';

const RATED_FOR = { male: 'Rated for men', female: 'Rated for women' };

function teeOption({ id, name, gender }: JoinChoices['tees'][number]): ListOption {
  return { id, title: name, detail: gender ? RATED_FOR[gender] : undefined };
}

/** Claims a guest's card or starts a new one, then opens the round. */
export function JoinForm({ code, choices }: { code: string; choices: JoinChoices }): ReactNode {
  const { ownPlayerId, claimable, tees, whyNoNewCard } = choices;
  const { api, rounds } = useAccount();
  const { gender } = useMe();
  const [newCardId] = useState(useServices().newId);
  const [chosenId, setChosenId] = useState<string>();
  const [teeId, setTeeId] = useState((tees.find((tee) => (tee.gender ?? gender) === gender) ?? tees[0])?.id);
  const playerId = ownPlayerId ?? (claimable.length === 0 ? newCardId : chosenId);

  const join = useAction(async (playerId: string) => {
    const view = await api('POST /invites/:code/join', { params: { code }, body: { playerId, teeId } });
    await rounds.adopt(view);
    go.fromHome(view.round.status === 'in_progress' ? 'Leaderboard' : 'RoundSummary', { roundId: view.round.id });
  });

  if (ownPlayerId)
    return <ActionButton label="Open the round" busy={join.isPending} onPress={() => join.mutate(ownPlayerId)} />;
  if (whyNoNewCard && claimable.length === 0) return <StateMessage icon="account-group" title={whyNoNewCard} />;

  const cards = claimable.map(({ id, name, totals: { gross, holesPlayed } }) => {
    return {
      id,
      title: `I’m ${name}`,
      detail: gross === null ? 'No scores yet' : `${gross} for ${countOf(holesPlayed, 'hole')}`,
    };
  });
  const newCard = { id: newCardId, title: 'I’m not on the card yet', detail: 'Start a new one' };
  return (
    <>
      {cards.length > 0 && (
        <Section title="Which card is yours?">
          <Panel flush>
            <OptionList
              label="Card"
              options={whyNoNewCard ? cards : [...cards, newCard]}
              chosenId={playerId}
              onChoose={setChosenId}
            />
          </Panel>
          <AppText type="detail" tone="onSurfaceVariant">
            A card you claim joins your record with its scores. {whyNoNewCard}
          </AppText>
        </Section>
      )}
      {playerId === newCardId && tees.length > 1 && (
        <Section title="Your tee">
          <Panel flush>
            <OptionList label="Tee" options={tees.map(teeOption)} chosenId={teeId} onChoose={setTeeId} />
          </Panel>
        </Section>
      )}
      <ActionButton
        label="Join the round"
        disabled={!playerId}
        busy={join.isPending}
        onPress={() => playerId && join.mutate(playerId)}
      />
    </>
  );
}
