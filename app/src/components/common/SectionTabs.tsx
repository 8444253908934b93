// The two families of pages that share a segmented header. Switching within one adds no step to Back.
import type { ReactNode } from 'react';
import { go } from '../../navigation/go';
import { TabsHeader } from './PageHeader';

const LISTS = [
  { value: 'RoundList', label: 'Rounds' },
  { value: 'CourseSearch', label: 'Courses' },
  { value: 'Friends', label: 'Friends' },
] as const;

const PROGRESS = [
  { value: 'Stats', label: 'Stats' },
  { value: 'Handicap', label: 'Handicap' },
  { value: 'Trophies', label: 'Trophies' },
] as const;

export function ListTabs({ current }: { current: (typeof LISTS)[number]['value'] }): ReactNode {
  return <TabsHeader label="Lists" options={LISTS} value={current} onChange={(screen) => go.replace(screen)} />;
}

export function ProgressTabs({ current }: { current: (typeof PROGRESS)[number]['value'] }): ReactNode {
  return <TabsHeader label="Progress" options={PROGRESS} value={current} onChange={(screen) => go.replace(screen)} />;
}
