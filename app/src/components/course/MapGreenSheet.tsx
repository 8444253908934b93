import type { CourseDetail } from '@parlark/rules/course/types';
import { ROUGH_FIX_METRES, isRough } from '@parlark/rules/distance/fix';
import type { Point } from '@parlark/rules/distance/point';
import { UNIT_SYMBOL, inUnits } from '@parlark/rules/distance/units';
import { useState, type ReactNode } from 'react';
import { useCorrectCourse, useCourse } from '../../hooks/course/useCourse';
import { useFindPosition, useGps } from '../../hooks/location/useGps';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { messageOf, notify, reportFailure } from '../common/feedback';
import { Icon } from '../common/Icon';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

interface Props {
  courseId: string;
  /** The hole's number on the ground. */
  hole: number;
  onClose: () => void;
}

const SPOTS = [
  { spot: 'front', name: 'front', detail: 'Optional' },
  { spot: 'centre', name: 'middle', detail: 'Gives the yardage' },
  { spot: 'back', name: 'back', detail: 'Optional' },
] as const;

type Marks = Record<(typeof SPOTS)[number]['spot'], Point | null>;

const NO_FIX = {
  searching: 'Finding you…',
  denied: 'Location is not allowed',
  unavailable: 'No GPS signal',
  found: '',
};

function Signal(): ReactNode {
  const [{ fix, status }, { units }] = [useGps(), useMe()];
  const accuracy = fix?.accuracy ? `${Math.max(1, inUnits(fix.accuracy, units))} ${UNIT_SYMBOL[units]}` : null;
  const quality = fix && isRough(fix) ? 'GPS is still rough' : `GPS is good${accuracy ? ` to ${accuracy}` : ''}`;
  return (
    <Row>
      <Icon name={fix ? 'crosshairs-gps' : 'crosshairs-off'} size={18} tone="onSurfaceVariant" />
      <AppText type="detail" tone="onSurfaceVariant">
        {fix ? quality : NO_FIX[status]}
      </AppText>
    </Row>
  );
}

function GreenMarks({ detail, hole, onClose }: Omit<Props, 'courseId'> & { detail: CourseDetail }): ReactNode {
  const [correct, findPosition] = [useCorrectCourse(detail), useFindPosition()];
  const mapped = detail.holes[hole - 1];
  // Edges worked out from an outline would not fit a green that has moved.
  const kept = mapped?.green.length === 0 ? mapped : undefined;
  const [marks, setMarks] = useState<Partial<Marks>>({});
  const [problem, setProblem] = useState('');
  const all: Marks = {
    front: kept?.greenFront ?? null,
    centre: kept?.greenCentre ?? null,
    back: kept?.greenBack ?? null,
    ...marks,
  };
  const canSave = all.centre !== null && Object.keys(marks).length > 0;
  const onError = (error: Error): void => setProblem(messageOf(error));

  const mark = useAction(
    async (spot: keyof Marks) => {
      setProblem('');
      const fix = await findPosition(ROUGH_FIX_METRES);
      if (isRough(fix))
        throw new Error('Your position is too rough to map a green. Wait a moment in the open, and try again.');
      setMarks((earlier) => ({ ...earlier, [spot]: { lat: fix.lat, lng: fix.lng } }));
    },
    { onError },
  );

  async function save(): Promise<void> {
    if (!all.centre || !canSave) return;
    await correct({ kind: 'green', hole, ...all, centre: all.centre });
    notify(`Green ${hole} mapped.`);
  }
  const saveAndClose = useAction(() => save().then(onClose), { onError });

  return (
    <Sheet title={`Map green ${hole}`} onClose={() => void save().catch(reportFailure).then(onClose)}>
      <AppText>Stand in the middle of the green, not at the flag, and mark the spot.</AppText>
      {SPOTS.map(({ spot, name, detail: note }) => (
        <Row key={spot}>
          <Icon name={all[spot] ? 'check-circle' : 'radiobox-blank'} tone={all[spot] ? 'primary' : 'outline'} />
          <Fill>
            <AppText type="title">The {name}</AppText>
            <AppText type="detail" tone="onSurfaceVariant">
              {all[spot] ? 'Marked' : note}
            </AppText>
          </Fill>
          <ActionButton
            kind={spot === 'centre' && !all.centre ? 'primary' : 'tonal'}
            label={`Mark ${name}`}
            busy={mark.isPending}
            onPress={() => mark.mutate(spot)}
            style={{ minWidth: 132 }}
          />
        </Row>
      ))}
      <Signal />
      <ErrorText message={problem} />
      <ActionButton
        label="Save green"
        disabled={!canSave}
        busy={saveAndClose.isPending}
        onPress={saveAndClose.mutate}
      />
      {detail.unnumbered.length > 0 && !mapped?.line.length && (
        <ActionButton
          kind="outlined"
          icon="numeric"
          label="Or pick it on the map"
          onPress={() => {
            onClose();
            go.to('NumberHoles', { courseId: detail.course.id });
          }}
        />
      )}
    </Sheet>
  );
}

/** Maps a green by standing on it. Closing the sheet keeps what was marked. */
export function MapGreenSheet({ courseId, ...props }: Props): ReactNode {
  const { data } = useCourse(courseId, { download: true });
  return data && <GreenMarks detail={data} {...props} />;
}
