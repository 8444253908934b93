import type { HistoryPlace, HistorySummary, PlaceChoice } from '@parlark/contract/history';
import { countOf, formatHandicap } from '@parlark/rules/format';
import { sum } from '@parlark/rules/numbers';
import { useState, type ReactNode } from 'react';
import { formatDay } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { LongList } from '../common/LongList';
import { MenuRow } from '../common/MenuRow';
import { NoticePanel } from '../common/NoticePanel';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { HeadlineNote } from '../handicap/HeadlineFigure';
import { PlaceSheet } from './PlaceSheet';

const PAGING = { shownAtFirst: 25, moreLabel: 'Show more' };

function describePlace({ rounds, unrated, course, teeName }: HistoryPlace): string {
  const match = course
    ? `Matched to ${[course.name, course.place].filter(Boolean).join(', ')}`
    : 'Not matched to one of our courses';
  const rating = unrated > 0 && (unrated === rounds ? 'No rating' : `${unrated} with no rating`);
  return `${[countOf(rounds, 'round'), teeName, rating].filter(Boolean).join(' · ')}\n${match}`;
}

function Headline({ source, added, repeated, rerated, dates, estimate }: HistorySummary): ReactNode {
  const notes = [
    repeated > 0 && `${countOf(repeated, 'round is', 'rounds are')} already here.`,
    rerated > 0 && `${rerated} of them will get a rating.`,
    estimate !== null && added + rerated > 0 && `Your estimate will be ${formatHandicap(estimate)}.`,
  ].filter(Boolean);
  return (
    <HeroPanel>
      <AppText type="detail" tone="onHeader">
        From {source}
      </AppText>
      <AppText type="figureLarge" tone="onHeader">
        {added > 0 ? countOf(added, 'new round') : 'Nothing new'}
      </AppText>
      {dates && (
        <AppText type="detail" tone="onHeaderAccent">
          {[...new Set([dates.first, dates.last])].map(formatDay).join(' to ')}
        </AppText>
      )}
      {notes.length > 0 && <HeadlineNote>{notes.join(' ')}</HeadlineNote>}
    </HeroPanel>
  );
}

export function ImportPreview({
  summary,
  onChoose,
}: {
  summary: HistorySummary;
  onChoose: (choice: PlaceChoice) => void;
}): ReactNode {
  const { places, skipped } = summary;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const opened = places.find(({ key }) => key === openKey);
  const unrated = sum(places.map((place) => place.unrated));
  return (
    <>
      <Headline {...summary} />
      {unrated > 0 && (
        <NoticePanel>
          {countOf(unrated, 'round has', 'rounds have')} no rating and slope, and will count only in your stats. Tap a
          course to give it a tee.
        </NoticePanel>
      )}
      {places.length > 0 && (
        <Section title="Courses">
          <Panel flush>
            <LongList items={places} {...PAGING}>
              {(place) => (
                <MenuRow
                  key={place.key}
                  icon={place.unrated > 0 ? 'alert-circle-outline' : 'check-circle'}
                  title={place.courseName}
                  detail={describePlace(place)}
                  onPress={() => setOpenKey(place.key)}
                />
              )}
            </LongList>
          </Panel>
        </Section>
      )}
      {skipped.length > 0 && (
        <Section title={`${skipped.length} left out`}>
          <Panel flush>
            <LongList items={skipped} {...PAGING}>
              {({ where, reason }, at) => <MenuRow key={at} title={where} detail={reason} />}
            </LongList>
          </Panel>
        </Section>
      )}
      {opened && <PlaceSheet place={opened} onChoose={onChoose} onClose={() => setOpenKey(null)} />}
    </>
  );
}
