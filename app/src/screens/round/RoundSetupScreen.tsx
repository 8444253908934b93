import { planRepeating, type Plan } from '@parlark/rules/round/plan';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { CoursePicker } from '../../components/course/CoursePicker';
import { useMainAction } from '../../components/footer/mainAction';
import { WithRound } from '../../components/round/WithRound';
import { PlanEditor } from '../../components/roundSetup/PlanEditor';
import { useAccount } from '../../contexts/appContexts';
import { useCourse } from '../../hooks/course/useCourse';
import { usePlan } from '../../hooks/round/usePlan';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import type { RoundParams } from './screens';

function Setup({ start, teeId }: { start: Partial<Plan>; teeId?: string }): ReactNode {
  const [plan, change] = usePlan(start, teeId);
  const [startingSize] = useState(plan.players.length);
  const allowLeaving = useConfirmLeaving(plan.players.length > startingSize, 'The players you added will be lost.');
  const [isPicking, setIsPicking] = useState(plan.courseId === null);
  const detail = useCourse(plan.courseId, { download: true });
  const course = detail.data?.course;
  useMainAction(course ? null : { label: 'Course', icon: 'magnify', onPress: () => setIsPicking(true) });

  return (
    <Page header={<PageHeader title="New round" />}>
      <Panel flush>
        <MenuRow
          icon="map-marker"
          title={course?.name ?? 'Choose a course'}
          detail={course && 'Change course'}
          onPress={() => setIsPicking(true)}
        />
      </Panel>
      {plan.courseId && (
        <Loaded from={detail}>
          {(data) => <PlanEditor plan={plan} detail={data} onChange={change} onTeeOff={allowLeaving} />}
        </Loaded>
      )}
      {isPicking && (
        <CoursePicker
          onPick={({ id }) => {
            if (id !== plan.courseId) change({ courseId: id, routing: null, firstHole: null });
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Page>
  );
}

function SetupAgain({ record }: { record: RoundRecord }): ReactNode {
  return <Setup start={planRepeating(record, useAccount().userId)} />;
}

export function RoundSetupScreen({ courseId, teeId, repeat }: NonNullable<RoundParams['RoundSetup']>): ReactNode {
  if (repeat) return <WithRound roundId={repeat} title="New round" Screen={SetupAgain} />;
  return <Setup key={courseId} teeId={teeId} start={courseId ? { courseId } : {}} />;
}
