import { addedCourse, type NewCourse } from '@parlark/rules/course/added';
import { UNPLACED } from '@parlark/rules/course/position';
import type { Course } from '@parlark/rules/course/types';
import { LIMITS } from '@parlark/rules/limits';
import { span } from '@parlark/rules/numbers';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useFindPosition } from '../../hooks/location/useGps';
import { useSubmit } from '../../hooks/useSubmit';
import { addCourse } from '../../services/courses/courseActions';
import { AppText } from '../common/AppText';
import { askToDiscard } from '../common/feedback';
import { FormField } from '../common/FormField';
import { LabelledChoice } from '../common/LabelledChoice';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { HOLE_COUNTS } from './teeForm';

interface Props {
  /** What the golfer searched for. */
  name: string;
  onAdded: (course: Course) => void;
  onClose: () => void;
}

const WHEREABOUTS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function AddCourseSheet({ name, onAdded, onClose }: Props): ReactNode {
  const [account, { newId }, findPosition] = [useAccount(), useServices(), useFindPosition()];
  const form = useForm({ defaultValues: { name: name.trim(), city: '' } });
  const [holeCount, setHoleCount] = useState(18);
  const [isThere, setIsThere] = useState(false);
  const { isDirty } = form.formState;

  const submission = useSubmit(form, async (typed) => {
    const { lat, lng } = isThere ? await findPosition() : UNPLACED;
    const holes = span(1, holeCount).map((number) => ({ number, par: null }));
    const request: NewCourse = {
      id: newId(),
      name: typed.name.trim(),
      city: typed.city.trim() || null,
      lat,
      lng,
      holes,
      tees: [],
    };
    await addCourse(account, request);
    onAdded(addedCourse(request).course);
  });

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard('Discard this course?', 'It hasn’t been added yet.'))) onClose();
  }

  const text = { control: form.control, maxLength: LIMITS.courseNameLength.max, autoCapitalize: 'words' } as const;
  return (
    <Sheet title="Add a course" onClose={() => void close()}>
      <FormField
        {...text}
        name="name"
        label="Course name"
        rules={{ validate: (value) => value.trim() !== '' || 'Give the course’s name.' }}
      />
      <FormField {...text} name="city" label="Town (optional)" />
      <LabelledChoice label="Holes" options={HOLE_COUNTS} value={holeCount} onChange={setHoleCount} />
      <LabelledChoice label="Are you at the course now?" options={WHEREABOUTS} value={isThere} onChange={setIsThere} />
      <AppText type="detail" tone="onSurfaceVariant">
        {isThere ? 'Your position places it on the map.' : 'The first green you map will place it.'} You can play it
        straight away, and other golfers will see it as unconfirmed.
      </AppText>
      <SubmitButton label="Add course" of={submission} />
    </Sheet>
  );
}
