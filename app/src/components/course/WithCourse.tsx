import type { CourseDetail } from '@parlark/rules/course/types';
import type { ReactNode } from 'react';
import { useCourse } from '../../hooks/course/useCourse';
import { Loaded } from '../common/Loaded';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';

interface Props {
  courseId: string;
  title: string;
  children: (detail: CourseDetail) => ReactNode;
}

/** A screen about one course, or until that is there a page with its loading, offline or error state. */
export function WithCourse({ courseId, title, children }: Props): ReactNode {
  const course = useCourse(courseId);
  if (course.data) return children(course.data);
  return (
    <Page header={<PageHeader title={title} />}>
      <Loaded from={course}>{children}</Loaded>
    </Page>
  );
}
