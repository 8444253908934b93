import { nameOf, settingsOf } from '@parlark/rules/games/catalogue';
import { currencyIn } from '@parlark/rules/games/currencies';
import { termsLine } from '@parlark/rules/games/describe';
import { addsPaidParts, isFreeType } from '@parlark/rules/games/paid';
import { currencyOf, inCurrency, newGame, repeatGames } from '@parlark/rules/games/setup';
import { GAME_TYPES, type GameTerms, type GameType } from '@parlark/rules/games/types';
import { LIMITS } from '@parlark/rules/limits';
import { proCoversRound } from '@parlark/rules/pro';
import type { RoundRecord } from '@parlark/rules/round/types';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useMe } from '../../hooks/useMe';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { notify } from '../common/feedback';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';
import { GameBadge } from './GameBadge';
import { GameSheet } from './setup/GameSheet';
import { GameTile } from './setup/GameTile';
import { LineUpNote } from './setup/LineUpNote';
import { offerPro } from './setup/offerPro';

interface Props {
  record: RoundRecord;
  /** The games that a round under way already has, which stay after Pro lapses and come back when re-ticked. */
  existing?: GameTerms[];
  onChange: (games: GameTerms[]) => void;
}

/** One tap adds a game on its usual terms; a second, on its card, opens them. */
export function GamesSetup({ record, existing = [], onChange }: Props): ReactNode {
  const { newId } = useServices();
  const isPro = proCoversRound(useMe(), record.round.startedAt, useAccount().device.now());
  const [openId, setOpenId] = useState<string | null>(null);
  const games = repeatGames(record);
  const opened = games.find(({ id }) => id === openId);
  const isOn = (type: GameType): boolean => games.some((game) => game.type === type);

  function add(type: GameType, id = newId()): void {
    if (games.length >= LIMITS.gamesPerRound.max) return notify(`A round holds at most ${games.length} games.`);
    const currency = games.length > 0 ? currencyOf(games) : currencyIn(getLocales()[0].regionCode);
    if (!isPro && games.length > 0)
      notify('One game a round is free. Pro plays several at once.', { label: 'See Pro', onPress: offerPro });
    onChange([...(isPro ? games : []), newGame(type, id, { settings: { currency } })]);
  }

  /** A game keeps its calls only under its id, so re-ticking one restores it instead of creating another. */
  function toggle(type: GameType): void {
    const restored = existing.filter((game) => game.type === type);
    const kept = isPro ? games : games.filter(({ id }) => existing.some((game) => game.id === id));
    if (isOn(type)) onChange(games.filter((game) => game.type !== type));
    else if (restored.length === 0) add(type);
    else onChange([...kept, ...restored.map((game) => inCurrency(game, currencyOf([...kept, game])))]);
  }

  function getTileState(type: GameType): 'on' | 'off' | 'locked' {
    if (isOn(type)) return 'on';
    return isPro || isFreeType(type) || existing.some((game) => game.type === type) ? 'off' : 'locked';
  }

  function addMatch(): void {
    const id = newId();
    add('match', id);
    setOpenId(id);
  }

  function closeWith(next: GameTerms[]): void {
    onChange(next);
    setOpenId(null);
  }

  return (
    <Section title="Games">
      <Row wrap>
        {GAME_TYPES.map((type) => (
          <GameTile key={type} type={type} state={getTileState(type)} onToggle={() => toggle(type)} />
        ))}
      </Row>
      {!isPro && addsPaidParts(existing, games) && (
        <Panel tone="notice" onPress={offerPro}>
          <AppText type="detail" tone="onNotice">
            These games need Pro. One game of Skins, Stableford or Match Play, without presses, is free.
          </AppText>
        </Panel>
      )}
      {games.map((game) => (
        <Panel key={game.id} onPress={() => setOpenId(game.id)}>
          <Row gap={SPACE.md}>
            <GameBadge type={game.type} />
            <Fill>
              <AppText type="title">{nameOf(game)}</AppText>
              <AppText type="detail">{termsLine(game, settingsOf(game, record.players))}</AppText>
              <LineUpNote record={record} game={game} />
            </Fill>
            <Icon name="pencil" size={20} tone="outline" />
          </Row>
        </Panel>
      ))}
      {isPro && isOn('match') && record.players.length > 2 && (
        <ActionButton kind="quiet" icon="plus" label="Add another match" onPress={addMatch} />
      )}
      {opened && (
        <GameSheet
          record={record}
          game={opened}
          isPro={isPro}
          onDone={(edited) =>
            closeWith(games.map((game) => (game === opened ? edited : inCurrency(game, currencyOf([edited])))))
          }
          onRemove={() => closeWith(games.filter((game) => game !== opened))}
        />
      )}
    </Section>
  );
}
