import type { Contact } from '@parlark/contract/friends';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContacts } from '../../hooks/friends/useContacts';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Field } from '../common/Field';
import { Loaded } from '../common/Loaded';

interface Props {
  leaveOut?: readonly string[];
  renderFriend: (friend: Contact) => ReactElement;
}

const FITS_WITHOUT_FILTER = 8;
const MOST_SHOWN = 50;

/** Friends to choose from, for a flush sheet or panel. */
export function FriendList({ leaveOut = [], renderFriend }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Loaded from={useContacts('friend')}>
      {(friends) => {
        const offered = friends.filter(({ id }) => !leaveOut.includes(id));
        const shown = offered.filter(({ name }) => name.toLowerCase().includes(typed.trim().toLowerCase()));
        return (
          <>
            {offered.length > FITS_WITHOUT_FILTER && (
              <View style={styles.inset}>
                <Field label="Find a friend" value={typed} onChangeText={setTyped} autoCorrect={false} />
              </View>
            )}
            {shown.slice(0, MOST_SHOWN).map(renderFriend)}
            {shown.length === 0 && (
              <AppText type="detail" tone="onSurfaceVariant" style={styles.inset}>
                {friends.length === 0
                  ? 'No friends yet. Find them under Rounds, then Friends.'
                  : 'No other friends to show.'}
              </AppText>
            )}
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
