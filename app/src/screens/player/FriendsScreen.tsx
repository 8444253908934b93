import type { Golfer } from '@parlark/contract/friends';
import { SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import { useState, type ReactNode } from 'react';
import { ChatsLink } from '../../components/chat/ChatsLink';
import { Field } from '../../components/common/Field';
import { ListPage } from '../../components/common/Page';
import { Fill, Row } from '../../components/common/Row';
import { ListTabs } from '../../components/common/SectionTabs';
import type { StateMessageProps } from '../../components/common/StateMessage';
import { GolferTile } from '../../components/friends/GolferTile';
import { useDebounced } from '../../hooks/useDebounced';
import { useServer } from '../../hooks/useServer';

const LIST_ORDER: Golfer['relation'][] = ['incoming', 'friend', 'outgoing'];

const NO_FRIENDS: StateMessageProps = {
  icon: 'account-multiple',
  title: 'No friends yet',
  detail: 'Search for the golfers you play with, to compare handicaps, chat and add them to rounds.',
};

const NO_MATCH: StateMessageProps = {
  icon: 'account-search',
  title: 'No golfer by that name',
  detail: 'Check the spelling. If they are not on Parlark yet, add them to a round as a guest and send its invite.',
};

export function FriendsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const isSearching = q.length >= SOCIAL_LIMITS.searchLength.min;
  const found = useServer('GET /golfers', { query: { q } }, { enabled: isSearching, holdPrevious: true });
  const contacts = useServer('GET /friends', {}, { keep: true });
  const { data, error, refetch } = isSearching ? found : contacts;
  const golfers: Golfer[] | undefined = data?.golfers;
  const listed =
    golfers && !isSearching
      ? LIST_ORDER.flatMap((wanted) => golfers.filter(({ relation }) => relation === wanted))
      : golfers;

  return (
    <ListPage
      header={<ListTabs current="Friends" />}
      from={{ data: listed, error, refetch }}
      keyOf={({ id }) => id}
      renderItem={(golfer) => <GolferTile golfer={golfer} />}
      empty={isSearching ? NO_MATCH : NO_FRIENDS}
    >
      <Row>
        <Fill>
          <Field
            label="Find golfers by name"
            inputMode="search"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={SOCIAL_LIMITS.searchLength.max}
            value={typed}
            onChangeText={setTyped}
          />
        </Fill>
        <ChatsLink />
      </Row>
    </ListPage>
  );
}
