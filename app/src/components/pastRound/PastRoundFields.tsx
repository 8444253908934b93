import { describeTee } from '@parlark/rules/course/labels';
import type { CourseDetail } from '@parlark/rules/course/types';
import { useState, type ReactNode } from 'react';
import type { PastRoundDraft } from '../../hooks/pastRound/usePastRoundDraft';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { DateInput } from '../common/DateInput';
import { ErrorText } from '../common/ErrorText';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { StateMessage } from '../common/StateMessage';
import { CoursePicker } from '../course/CoursePicker';
import { TeeSheet } from '../course/TeeSheet';
import { RoutingChoice } from '../roundSetup/HolesSetup';

function Holes({ draft: { outing, tee, change }, course }: { draft: PastRoundDraft } & CourseDetail): ReactNode {
  if (outing && tee) {
    return (
      <RoutingChoice holeCount={tee.holes.length} round={outing} onChange={({ routing }) => change({ routing })} />
    );
  }
  return (
    <StateMessage
      icon="golf-tee"
      title="This course has no tees yet"
      action={{ label: 'Type one from the card', onPress: () => go.to('TeeEditor', { courseId: course.id }) }}
    />
  );
}

/** The course, tee, date and holes of a past round. */
export function PastRoundFields({ draft }: { draft: PastRoundDraft }): ReactNode {
  const { units } = useMe();
  const [choosing, setChoosing] = useState<'course' | 'tee' | null>(null);
  const { tee, change, course } = draft;
  const close = (): void => setChoosing(null);

  return (
    <>
      <Panel flush>
        <MenuRow
          icon="map-marker"
          title={course.data?.course.name ?? 'Choose a course'}
          detail={course.data && 'Change course'}
          onPress={() => setChoosing('course')}
        />
        {tee && (
          <MenuRow
            icon="golf-tee"
            title={tee.name}
            detail={describeTee(tee, units)}
            onPress={() => setChoosing('tee')}
          />
        )}
        <MenuRow
          icon="calendar"
          title="Date"
          end={
            <DateInput
              label="Date played"
              value={draft.date}
              latest={draft.today}
              onChange={(date) => change({ date })}
            />
          }
        />
      </Panel>
      <ErrorText message={draft.dateProblem} align="right" />
      {draft.courseId ? (
        <Loaded from={course}>{(detail) => <Holes draft={draft} {...detail} />}</Loaded>
      ) : (
        <StateMessage
          icon="golf"
          title="Where did you play?"
          detail="The tee’s rating and slope turn your score into a differential."
          action={{ label: 'Find the course', onPress: () => setChoosing('course') }}
        />
      )}

      {choosing === 'course' && (
        <CoursePicker
          onClose={close}
          onPick={({ id }) => {
            if (id !== draft.courseId) change({ courseId: id, teeId: undefined, routing: null });
            close();
          }}
        />
      )}
      {choosing === 'tee' && tee && (
        <TeeSheet courseId={tee.courseId} teeId={tee.id} onChoose={(teeId) => change({ teeId })} onClose={close} />
      )}
    </>
  );
}
