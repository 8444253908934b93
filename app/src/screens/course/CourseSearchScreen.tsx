import type { Course } from '@parlark/rules/course/types';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { ListTabs } from '../../components/common/SectionTabs';
import { AddCourseSheet } from '../../components/course/AddCourseSheet';
import { CourseResults } from '../../components/course/CourseResults';
import { SearchControls } from '../../components/course/SearchControls';
import { useCourseSearch } from '../../hooks/course/useCourseSearch';
import { useDownloads } from '../../hooks/course/useDownloads';
import { go } from '../../navigation/go';

export function CourseSearchScreen(): ReactNode {
  const [search, downloads] = [useCourseSearch(), useDownloads()];
  const [isAdding, setIsAdding] = useState(false);

  function open({ id }: Course): void {
    setIsAdding(false);
    go.to('Course', { courseId: id });
  }

  const results = <CourseResults search={search} onPick={open} onAdd={() => setIsAdding(true)} />;
  return (
    <Page header={<ListTabs current="CourseSearch" />}>
      <SearchControls search={search} />
      {search.isIdle && downloads.length > 0 ? (
        <Section
          title="Your courses"
          action={<ActionButton kind="quiet" label="Downloads" onPress={() => go.to('Downloads')} />}
        >
          {results}
        </Section>
      ) : (
        results
      )}
      {isAdding && <AddCourseSheet name={search.text} onAdded={open} onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
