import type { Course } from '@parlark/rules/course/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CourseSearch } from '../../hooks/course/useCourseSearch';
import type { Tone } from '../../theme/colors';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { Loaded } from '../common/Loaded';
import { StateMessage, type StateMessageProps } from '../common/StateMessage';
import { CourseTile } from './CourseTile';
import { DataCredit } from './DataCredit';

interface Props {
  search: CourseSearch;
  onPick: (course: Course) => void;
  onAdd: () => void;
  tone?: Tone;
}

function whyNone({ isIdle, isOffline }: CourseSearch): StateMessageProps {
  if (isOffline) {
    const detail = 'With no signal, only downloaded courses can be found. You can still add one and play it.';
    return { icon: 'cloud-off-outline', title: 'You’re offline', detail };
  }
  return isIdle
    ? { icon: 'golf', title: 'Where are you playing?', detail: 'Search by name or town, or tap Near me.' }
    : { icon: 'magnify', title: 'No course found', detail: 'Try fewer words or the town, or add it yourself.' };
}

export function CourseResults({ search, onPick, onAdd, tone }: Props): ReactNode {
  return (
    <View style={styles.list}>
      <Loaded from={search.results}>
        {(courses) =>
          courses.length === 0 ? (
            <StateMessage {...whyNone(search)} />
          ) : (
            courses.map((course) => (
              <CourseTile
                key={course.id}
                course={course}
                tone={tone}
                from={search.position}
                onPress={() => onPick(course)}
              />
            ))
          )
        }
      </Loaded>
      <ActionButton kind="outlined" icon="plus" label="Add a course" onPress={onAdd} style={styles.add} />
      <DataCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  add: { alignSelf: 'center', marginTop: SPACE.sm },
});
