import type { GameType } from '@parlark/rules/games/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { Icon, type IconName } from '../common/Icon';

export const GAME_ICONS: Record<GameType, IconName> = {
  skins: 'circle-multiple',
  stableford: 'counter',
  match: 'sword-cross',
  wolf: 'paw',
  vegas: 'dice-multiple',
  animals: 'snake',
  hot_potato: 'fire',
};

export function GameBadge({ type }: { type: GameType }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().primaryContainer }]}>
      <Icon name={GAME_ICONS[type]} tone="onPrimaryContainer" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: SPACE.sm, borderRadius: RADIUS.pill, alignSelf: 'flex-start' },
});
