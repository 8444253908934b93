import type { ComponentProps, ReactNode } from 'react';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';

const SOURCES: ComponentProps<typeof MenuRow>[] = [
  { icon: 'cellphone', title: '18Birdies', detail: 'The JSON file from 18birdies.com/download-account-data' },
  { icon: 'cellphone', title: 'Golf Pad', detail: 'The ZIP of its data export' },
  { icon: 'watch', title: 'Garmin', detail: 'The ZIP of your account export. Only its scorecards leave this device.' },
  { icon: 'cellphone', title: 'Hole19', detail: 'The JSON file of your data' },
  { icon: 'golf', title: 'Parlark', detail: 'An export from this or another account' },
  { icon: 'table', title: 'A spreadsheet', detail: 'Saved as CSV, with Date, Course, Score, Rating and Slope' },
];

export function Sources(): ReactNode {
  return (
    <Section title="What we can read">
      <Panel flush>
        {SOURCES.map((source) => (
          <MenuRow key={source.title} {...source} />
        ))}
      </Panel>
    </Section>
  );
}
