import type { CourseDetail } from '@parlark/rules/course/types';
import { gameSetupProblems } from '@parlark/rules/games/setup';
import { requestFor, type Plan } from '@parlark/rules/round/plan';
import { startRound, type NewRound } from '@parlark/rules/round/start';
import { useState, type ReactNode } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { notify } from '../common/feedback';
import { StateMessage } from '../common/StateMessage';
import { useMainAction } from '../footer/mainAction';
import { GamesSetup } from '../games/GamesSetup';
import { GroupSetup } from './GroupSetup';
import { HolesSetup } from './HolesSetup';
import { MissingFigures } from './MissingFigures';

interface Props {
  plan: Plan;
  detail: CourseDetail;
  onChange: (changes: Partial<Plan>) => void;
  /** Called once the round is saved, before its first hole opens. */
  onTeeOff: () => void;
}

/** The holes, group and games of a round on a chosen course, and the button that starts it. */
export function PlanEditor({ plan, detail, onChange, onTeeOff }: Props): ReactNode {
  const { rounds, device, userId } = useAccount();
  const { gender } = useMe();
  const [roundId] = useState(useServices().newId);
  const requestNow = (): NewRound | null => requestFor(plan, detail, { roundId, gender, now: device.now() });
  const request = requestNow();
  const record = request && startRound(request, { userId, at: device.timeOfEdit() });

  const teeOff = useAction(async () => {
    const [body, problem] = [requestNow(), record && gameSetupProblems(record)[0]];
    if (problem) return notify(problem);
    if (body) await rounds.start(body);
    onTeeOff();
    go.fromHome('Hole', { roundId });
  });
  useMainAction(record && { label: 'Tee off', icon: 'golf', onPress: () => teeOff.mutate() });

  if (!record) {
    return (
      <StateMessage
        icon="golf-tee"
        title="This course has no card yet"
        detail="Type a tee from the paper card once, and it is yours for every round."
        action={{ label: 'Add a tee', onPress: () => go.to('TeeEditor', { courseId: detail.course.id }) }}
      />
    );
  }
  const holeCount = detail.tees.find(({ id }) => id === request.teeId)?.holes.length ?? 0;
  return (
    <>
      <HolesSetup holeCount={holeCount} loops={detail.loops} round={record.round} onChange={onChange} />
      <MissingFigures record={record} />
      <GroupSetup
        planned={plan.players}
        cards={record.players}
        tees={detail.tees}
        onChange={(players) => onChange({ players })}
      />
      <GamesSetup record={record} onChange={(games) => onChange({ games })} />
    </>
  );
}
