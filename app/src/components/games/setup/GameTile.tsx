import { GAMES } from '@parlark/rules/games/catalogue';
import type { GameType } from '@parlark/rules/games/types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH, useColors } from '../../../theme/theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Tap } from '../../common/Tap';
import { GAME_ICONS } from '../GameBadge';
import { offerPro } from './offerPro';

interface Props {
  type: GameType;
  state: keyof typeof LOOKS;
  onToggle: () => void;
}

const LOOKS = {
  on: { fill: 'selected', ink: 'onSelected', icon: 'check' },
  off: { fill: 'primaryContainer', ink: 'onPrimaryContainer', icon: null },
  locked: { fill: 'tile', ink: 'onSurfaceVariant', icon: 'lock' },
} as const;

export function GameTile({ type, state, onToggle }: Props): ReactNode {
  const { name } = GAMES[type];
  const { fill, ink, icon } = LOOKS[state];
  return (
    <Tap
      {...(state === 'locked'
        ? { 'aria-label': `${name}, needs Pro`, onPress: offerPro }
        : { role: 'checkbox', 'aria-checked': state === 'on', onPress: onToggle })}
      style={[styles.tile, { backgroundColor: useColors()[fill] }]}
    >
      <Icon name={icon ?? GAME_ICONS[type]} size={18} tone={ink} />
      <AppText type="label" tone={ink}>
        {name}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '49%',
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
