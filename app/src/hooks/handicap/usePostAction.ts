import { findOwnCard } from '@parlark/rules/round/access';
import type { Round, RoundRecord } from '@parlark/rules/round/types';
import type { MainAction } from '../../components/footer/mainAction';
import { useAccount } from '../../contexts/appContexts';
import { postingWrite } from '../../services/rounds/roundWrites';
import { useAction } from '../useAction';

/** The one-tap Post of a finished round; null once it is posted or on its way. */
export function usePostAction(record: RoundRecord | undefined): MainAction | null {
  const { rounds, userId } = useAccount();
  const post = useAction((round: Round) => rounds.change(postingWrite(round)));
  const card = record && findOwnCard(record.players, userId);
  if (!record || card?.status !== 'completed' || (card.official && card.official.state !== 'refused')) return null;
  return { label: 'Post', icon: 'cloud-upload-outline', onPress: () => post.mutate(record.round) };
}
