import { teeIdentity } from '@parlark/rules/course/changes';
import { isStandInTee } from '@parlark/rules/course/detail';
import { GENDER_LABELS, nineNames } from '@parlark/rules/course/labels';
import type { CourseDetail } from '@parlark/rules/course/types';
import { GENDERS } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { span } from '@parlark/rules/numbers';
import { useEffect, useState, type ReactNode } from 'react';
import { set, useController, useForm, type Control, type FieldErrors } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { notify, reportFailure } from '../../components/common/feedback';
import { FormField } from '../../components/common/FormField';
import { LabelledChoice } from '../../components/common/LabelledChoice';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Fill, Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { clearSaveListener, reportSavedTee } from '../../components/course/openTeeEditor';
import {
  HOLE_COUNTS,
  isSameTee,
  teeFiguresOf,
  teeFormProblems,
  teeValuesOf,
  type TeeValues,
} from '../../components/course/teeForm';
import { TeeGrid } from '../../components/course/TeeGrid';
import { WithCourse } from '../../components/course/WithCourse';
import { useMainAction } from '../../components/footer/mainAction';
import { useServices } from '../../contexts/appContexts';
import { useCorrectCourse } from '../../hooks/course/useCourse';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';

const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));

function RatingFields({ control, nine }: { control: Control<TeeValues>; nine?: number }): ReactNode {
  const path = nine === undefined ? '' : (`nines.${nine}.` as const);
  const holes = nine === undefined ? '' : `, ${nine * 9 + 1}–${nine * 9 + 9}`;
  return (
    <Row gap={12} style={styles.pair}>
      <Fill>
        <FormField
          control={control}
          name={`${path}rating`}
          label={`Rating${holes}`}
          inputMode="decimal"
          maxLength={4}
        />
      </Fill>
      <Fill>
        <FormField control={control} name={`${path}slope`} label={`Slope${holes}`} inputMode="numeric" maxLength={3} />
      </Fill>
    </Row>
  );
}

function TeeEditor({ detail, teeId }: { detail: CourseDetail; teeId?: string }): ReactNode {
  const [{ gender: ownGender, units }, { newId }, correct] = [useMe(), useServices(), useCorrectCourse(detail)];
  const [original] = useState(() => detail.tees.find((tee) => tee.id === teeId && !isStandInTee(tee)));
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [ratesNines, setRatesNines] = useState(original?.nines.some(Boolean) ?? false);
  const others = detail.tees.filter((tee) => !original || teeIdentity(tee) !== teeIdentity(original));

  const form = useForm<TeeValues>({
    defaultValues: teeValuesOf(detail, original, ownGender ?? 'male', units),
    resolver(values) {
      const errors: FieldErrors<TeeValues> = {};
      const problems = Object.entries(teeFormProblems(values, units, others));
      for (const [field, message] of problems) set(errors, field, { type: 'rules', message });
      return problems.length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const { control, formState } = form;
  const { value: gender, onChange: setGender } = useController({ control, name: 'gender' }).field;
  const { value: holeCount, onChange: setHoleCount } = useController({ control, name: 'holeCount' }).field;

  const { isDirty, isSubmitting } = formState;
  const markSaved = useConfirmLeaving(isDirty, 'The figures you typed will be lost.');
  const save = form.handleSubmit(
    async (values) => {
      const figures = teeFiguresOf(values, units);
      const savedTeeId = isSameTee(original, figures) ? original.id : newId();
      await correct({ kind: 'tee', teeId: savedTeeId, figures });
      notify(`${figures.name} tee saved.`);
      reportSavedTee(savedTeeId, figures);
      markSaved();
      go.back();
    },
    () => notify('Check what’s marked in red.'),
  );
  useMainAction({ label: 'Save', icon: 'check', onPress: () => void (isSubmitting || save().catch(reportFailure)) });

  const holes = span(1, holeCount);
  return (
    <Page header={<PageHeader title={original ? `${original.name} tee` : 'Add a tee'} />}>
      <AppText type="detail" tone="onSurfaceVariant">
        Copy one tee from the paper card at {detail.course.name}. Leave blank whatever it doesn’t say.
      </AppText>
      <FormField
        control={control}
        name="name"
        label="Tee name"
        placeholder="White"
        autoCapitalize="words"
        maxLength={LIMITS.nameLength.max}
      />
      <LabelledChoice label="Rated for" options={GENDER_OPTIONS} value={gender} onChange={setGender} />
      <LabelledChoice label="Holes on the card" options={HOLE_COUNTS} value={holeCount} onChange={setHoleCount} />
      {holeCount <= 18 && <RatingFields control={control} />}
      {holeCount === 18 && !ratesNines && (
        <ActionButton kind="quiet" icon="plus" label="Add each nine’s rating" onPress={() => setRatesNines(true)} />
      )}
      {nineNames({ holes, loops: detail.loops }).map((name, nine) => (
        <Section key={nine} title={name}>
          <Panel>
            {(holeCount > 18 || (holeCount === 18 && ratesNines)) && <RatingFields control={control} nine={nine} />}
            <TeeGrid form={form} inputs={inputs} holes={holes.slice(nine * 9, nine * 9 + 9)} />
          </Panel>
        </Section>
      ))}
    </Page>
  );
}

export function TeeEditorScreen({ courseId, teeId }: { courseId: string; teeId?: string }): ReactNode {
  useEffect(() => clearSaveListener, []);
  return (
    <WithCourse courseId={courseId} title="Tee">
      {(detail) => <TeeEditor detail={detail} teeId={teeId} />}
    </WithCourse>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
