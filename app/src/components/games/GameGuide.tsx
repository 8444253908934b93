import { GAMES, settingsOf } from '@parlark/rules/games/catalogue';
import { currencyIn } from '@parlark/rules/games/currencies';
import { isFreeType } from '@parlark/rules/games/paid';
import { newGame } from '@parlark/rules/games/setup';
import { GAME_TYPES, type GameType } from '@parlark/rules/games/types';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';
import { GAME_ICONS } from './GameBadge';
import { HouseRules } from './HouseRules';
import { offerPro } from './setup/offerPro';

/** The seven games, each with its usual rules. */
export function GameGuide(): ReactNode {
  const isPro = useIsPro();
  const [openType, setOpenType] = useState<GameType | null>(null);
  const isLocked = (type: GameType): boolean => !isPro && !isFreeType(type);
  const example =
    openType && newGame(openType, openType, { settings: { currency: currencyIn(getLocales()[0].regionCode) } });

  function play(type: GameType): void {
    setOpenType(null);
    if (isLocked(type)) offerPro();
    else go.to('RoundSetup');
  }

  return (
    <Section title="The games">
      <Panel flush>
        {GAME_TYPES.map((type) => (
          <MenuRow
            key={type}
            icon={GAME_ICONS[type]}
            title={GAMES[type].name}
            detail={GAMES[type].blurb}
            end={isLocked(type) ? <Tag icon="lock" label="Pro" /> : undefined}
            onPress={() => setOpenType(type)}
          />
        ))}
      </Panel>
      {example && (
        <Sheet title={GAMES[example.type].name} onClose={() => setOpenType(null)}>
          <AppText type="detail" tone="onSurfaceVariant">
            These are the usual rules. You choose the stake and the rest when you set up a round.
          </AppText>
          <HouseRules game={example} settings={settingsOf(example, [])} />
          <ActionButton
            label={isLocked(example.type) ? 'Play it with Pro' : 'Set up a round'}
            onPress={() => play(example.type)}
          />
        </Sheet>
      )}
    </Section>
  );
}
