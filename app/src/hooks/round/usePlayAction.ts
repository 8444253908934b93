import { useStore } from 'zustand';
import type { MainAction } from '../../components/footer/mainAction';
import { useAccount } from '../../contexts/appContexts';
import { go } from '../../navigation/go';

/** The shortest way onto the course: back to the round under way, the last round again, or a new one. */
export function usePlayAction(): MainAction {
  const { state } = useAccount().rounds;
  const roundId = useStore(state, ({ inPlay }) => inPlay.find(({ accepted }) => accepted)?.id);
  const repeat = useStore(state, ({ finished }) => finished.find(({ accepted, courseId }) => accepted && courseId)?.id);

  if (roundId) return { label: 'Resume', icon: 'flag', onPress: () => go.fromHome('Hole', { roundId }) };
  if (repeat) return { label: 'Play again', icon: 'golf', onPress: () => go.to('RoundSetup', { repeat }) };
  return { label: 'Play', icon: 'golf', onPress: () => go.to('RoundSetup') };
}
