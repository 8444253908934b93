import { UNIT_NAMES } from '@parlark/rules/distance/units';
import { UNITS, type User } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useCourse } from '../../hooks/course/useCourse';
import { FormField } from '../common/FormField';
import { IconAction } from '../common/IconAction';
import { LabelledChoice } from '../common/LabelledChoice';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { CoursePicker } from '../course/CoursePicker';

export type ProfileValues = Pick<User, 'displayName' | 'homeCourseId' | 'gender' | 'handedness' | 'units'>;

const TEE_OPTIONS = [
  { value: 'male', label: 'Men’s' },
  { value: 'female', label: 'Women’s' },
] as const;

const HAND_OPTIONS = [
  { value: 'right', label: 'Right-handed' },
  { value: 'left', label: 'Left-handed' },
] as const;

export const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_NAMES[value] }));

export function profileValuesOf({
  displayName,
  homeCourseId,
  gender,
  handedness,
  units,
}: ProfileValues): ProfileValues {
  return { displayName: displayName.trim(), homeCourseId, gender, handedness, units };
}

function HomeCourse({
  courseId,
  onChange,
}: {
  courseId: string | null;
  onChange: (id: string | null) => void;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const [pickedName, setPickedName] = useState<string>();
  const storedName = useCourse(pickedName ? null : courseId).data?.course.name;
  return (
    <Panel flush>
      <Row gap={0}>
        <Fill>
          <MenuRow
            icon="golf"
            title="Home course"
            detail={courseId ? (pickedName ?? storedName ?? 'Chosen') : 'Optional'}
            onPress={() => setIsPicking(true)}
          />
        </Fill>
        {courseId && (
          <IconAction icon="close" label="Clear home course" tone="outline" onPress={() => onChange(null)} />
        )}
      </Row>
      {isPicking && (
        <CoursePicker
          onClose={() => setIsPicking(false)}
          onPick={({ id, name }) => {
            setPickedName(name);
            setIsPicking(false);
            onChange(id);
          }}
        />
      )}
    </Panel>
  );
}

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const tees = useController({ control, name: 'gender', rules: { required: 'Choose which ratings apply to you.' } });
  const hand = useController({ control, name: 'handedness' });
  const units = useController({ control, name: 'units' });
  const home = useController({ control, name: 'homeCourseId' });
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        hint="As friends will see it on the card."
        autoComplete="name"
        autoCapitalize="words"
        maxLength={LIMITS.nameLength.max}
        rules={{ validate: (name) => (name?.trim() ? undefined : 'Enter your name.') }}
      />
      <LabelledChoice
        label="Tees and ratings"
        options={TEE_OPTIONS}
        value={tees.field.value}
        onChange={tees.field.onChange}
        error={tees.fieldState.error?.message}
      />
      <LabelledChoice label="You play" options={HAND_OPTIONS} value={hand.field.value} onChange={hand.field.onChange} />
      <LabelledChoice
        label="Distances"
        options={UNIT_OPTIONS}
        value={units.field.value}
        onChange={units.field.onChange}
      />
      <HomeCourse courseId={home.field.value} onChange={home.field.onChange} />
    </>
  );
}
