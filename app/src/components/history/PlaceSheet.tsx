import type { HistoryPlace, PlaceChoice } from '@parlark/contract/history';
import { ratingProblems } from '@parlark/rules/course/checks';
import type { Rating } from '@parlark/rules/course/types';
import { LIMITS } from '@parlark/rules/limits';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { FormField } from '../common/FormField';
import { MenuRow } from '../common/MenuRow';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { CoursePicker } from '../course/CoursePicker';
import { TeeOptions } from '../course/TeeSheet';

type Typed = Record<keyof Rating, string>;

const ratingIn = ({ rating, slope }: Typed): Rating => ({
  rating: Number(rating.replace(',', '.')),
  slope: Number(slope),
});

function RatingForm({ onSave }: { onSave: (rated: Rating) => void }): ReactNode {
  const { control, handleSubmit } = useForm<Typed>({ defaultValues: { rating: '', slope: '' } });
  function check(field: keyof Rating, typed: Typed): string | true {
    const { rating, slope } = ratingIn(typed);
    return ratingProblems(rating, slope, LIMITS.rating)[field] ?? true;
  }
  return (
    <View style={styles.form}>
      <AppText type="label">Type the figures from the card</AppText>
      <Row style={styles.fields}>
        {(['rating', 'slope'] as const).map((name) => (
          <Fill key={name}>
            <FormField
              control={control}
              name={name}
              label={name === 'rating' ? 'Rating' : 'Slope'}
              keyboardType={name === 'rating' ? 'decimal-pad' : 'number-pad'}
              rules={{ validate: (_text, typed) => check(name, typed) }}
            />
          </Fill>
        ))}
      </Row>
      <ActionButton
        kind="tonal"
        label="Use these"
        onPress={() => void handleSubmit((typed) => onSave(ratingIn(typed)))()}
      />
    </View>
  );
}

interface Props {
  place: HistoryPlace;
  onChoose: (choice: PlaceChoice) => void;
  onClose: () => void;
}

/** Says which course and tee some of a file's rounds were played from. */
export function PlaceSheet({ place: { key, course, courseName, teeId }, onChoose, onClose }: Props): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  function finish(choice: Partial<PlaceChoice>): void {
    onChoose({ key, courseId: course?.id ?? null, ...choice });
    onClose();
  }

  if (isPicking) {
    return (
      <CoursePicker
        onClose={() => setIsPicking(false)}
        onPick={({ id }) => {
          onChoose({ key, courseId: id });
          setIsPicking(false);
        }}
      />
    );
  }
  return (
    <Sheet flush title={courseName} onClose={onClose}>
      <MenuRow
        icon={course ? 'map-marker' : 'magnify'}
        title={course?.name ?? 'Find this course'}
        detail={course ? [course.place, 'Change course'].filter(Boolean).join(' · ') : undefined}
        onPress={() => setIsPicking(true)}
      />
      {course && (
        <TeeOptions courseId={course.id} teeId={teeId ?? undefined} onChoose={(id) => finish({ teeId: id })} />
      )}
      {course && (
        <MenuRow icon="close" title="It is not this course" onPress={() => onChoose({ key, courseId: null })} />
      )}
      <RatingForm onSave={(rated) => finish({ teeId: teeId ?? undefined, rated })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  fields: { alignItems: 'flex-start' },
});
