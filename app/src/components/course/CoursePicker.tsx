import type { Course } from '@parlark/rules/course/types';
import { useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useCourseSearch } from '../../hooks/course/useCourseSearch';
import { SPACE } from '../../theme/theme';
import { Sheet } from '../common/Sheet';
import { AddCourseSheet } from './AddCourseSheet';
import { CourseResults } from './CourseResults';
import { SearchControls } from './SearchControls';

export function CoursePicker({
  onPick,
  onClose,
}: {
  onPick: (course: Course) => void;
  onClose: () => void;
}): ReactNode {
  const search = useCourseSearch();
  const [isAdding, setIsAdding] = useState(false);
  // A steady height keeps the field in place while the results come and go.
  const minHeight = useWindowDimensions().height * 0.85;

  if (isAdding) return <AddCourseSheet name={search.text} onAdded={onPick} onClose={() => setIsAdding(false)} />;
  return (
    <Sheet title="Choose a course" onClose={onClose}>
      <View style={{ minHeight, gap: SPACE.md, paddingTop: SPACE.xs }}>
        <SearchControls search={search} />
        <CourseResults tone="tile" search={search} onPick={onPick} onAdd={() => setIsAdding(true)} />
      </View>
    </Sheet>
  );
}
