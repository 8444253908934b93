import type { RoundDigest } from '@parlark/rules/round/played';
import { useMemo, useState, type ReactNode } from 'react';
import { Field } from '../../components/common/Field';
import { ListPage } from '../../components/common/Page';
import { ListTabs } from '../../components/common/SectionTabs';
import { NO_ROUNDS, RoundTile } from '../../components/round/RoundTile';
import { useFinishedRounds, useRoundsInPlay } from '../../hooks/round/useRounds';

/** Fewer than this are quicker to scroll than to search. */
const SEARCHABLE_FROM = 8;

const NO_MATCH = { icon: 'magnify', title: 'No round matches', detail: 'Try a course, a partner or a year.' } as const;

function mentions({ courseName, date, note, group }: RoundDigest, words: string[]): boolean {
  const text = [courseName, date, note, ...group.map(({ name }) => name)].join(' ').toLowerCase();
  return words.every((word) => text.includes(word));
}

export function RoundListScreen(): ReactNode {
  const inPlay = useRoundsInPlay();
  const { data: finished, ...loading } = useFinishedRounds();
  const [search, setSearch] = useState('');
  const data = useMemo(() => {
    const all = finished || inPlay.length > 0 ? [...inPlay, ...(finished ?? [])] : undefined;
    const words = search.toLowerCase().match(/\S+/g);
    return words ? all?.filter((round) => mentions(round, words)) : all;
  }, [inPlay, finished, search]);

  return (
    <ListPage
      header={<ListTabs current="RoundList" />}
      from={{ ...loading, data }}
      keyOf={({ id }) => id}
      renderItem={(round) => <RoundTile round={round} />}
      empty={search ? NO_MATCH : NO_ROUNDS}
    >
      {(finished?.length ?? 0) >= SEARCHABLE_FROM && (
        <Field label="Search your rounds" inputMode="search" value={search} onChangeText={setSearch} />
      )}
    </ListPage>
  );
}
