import { termsLine } from '@parlark/rules/games/describe';
import { hasSides } from '@parlark/rules/games/lineUp';
import { openPrompts } from '@parlark/rules/games/prompts';
import type { GameResult } from '@parlark/rules/games/results';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalls } from '../../../hooks/games/useCalls';
import { RADIUS, SPACE, useColors } from '../../../theme/theme';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconAction } from '../../common/IconAction';
import { Panel } from '../../common/Panel';
import { Fill, Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { Amount } from '../Amount';
import { Bets } from '../Bets';
import { GameBadge } from '../GameBadge';
import { HouseRules } from '../HouseRules';
import { PromptRows } from '../PromptRows';
import { LineUpNote } from '../setup/LineUpNote';
import { HoleByHole } from './HoleByHole';

/** Each player, or each side, best first. */
function Standings({ result: { game, card, money, tallies } }: { result: GameResult }): ReactNode {
  const { gold } = useColors();
  const teams = hasSides(game.type) ? card.settings.sides : card.settings.players.map((id) => [id]);
  const rows = teams
    .map(([id = '', ...partners]) => ({
      id,
      name: card.names(id, ...partners),
      value: money[id] ?? 0,
      isPair: partners.length > 0,
    }))
    .sort((a, b) => b.value - a.value);
  return (
    <View role="list" aria-label="Standings">
      {rows.map(({ id, name, value, isPair }) => (
        <Row key={id} role="listitem" style={styles.standing}>
          <AppText numberOfLines={1} style={styles.shrinks}>
            {name}
          </AppText>
          {value > 0 && value === rows[0]?.value && (
            <View style={[styles.crown, { backgroundColor: gold }]}>
              <Icon name="crown" size={14} tone="onGold" />
            </View>
          )}
          <AppText type="detail" tone="onSurfaceVariant" align="right" style={styles.tally}>
            {isPair ? 'each' : tallies?.[id]}
          </AppText>
          <View style={styles.amount}>
            <Amount value={value} format={card.amount} />
          </View>
        </Row>
      ))}
    </View>
  );
}

export function GamePanel({ record, result }: { record: RoundRecord; result: GameResult }): ReactNode {
  const { game, name, card, status, problem } = result;
  const { callable, make } = useCalls(record);
  const [sheet, setSheet] = useState<'rules' | 'holes' | null>(null);
  return (
    <View role="region" aria-label={`${name}: ${card.names(...card.settings.players)}`}>
      <Panel>
        <Row gap={SPACE.md}>
          <GameBadge type={game.type} />
          <Fill>
            <AppText type="title" role="heading" aria-level={2}>
              {name}
            </AppText>
            <AppText type="detail" tone="onSurfaceVariant">
              {termsLine(game, card.settings)}
            </AppText>
          </Fill>
          <IconAction icon="information-outline" label={`${name} rules`} onPress={() => setSheet('rules')} />
        </Row>
        <AppText type="title" tone={problem ? 'error' : 'primary'}>
          {status}
        </AppText>
        {!problem && (
          <>
            <Bets parts={result.parts} />
            <Standings result={result} />
            <PromptRows prompts={openPrompts(result, callable)} make={make} />
            <ActionButton kind="tonal" label="Hole by hole" onPress={() => setSheet('holes')} />
          </>
        )}
      </Panel>
      {sheet === 'holes' && (
        <Sheet title={`${name}, hole by hole`} onClose={() => setSheet(null)}>
          <HoleByHole result={result} />
        </Sheet>
      )}
      {sheet === 'rules' && (
        <Sheet title={name} onClose={() => setSheet(null)}>
          <LineUpNote record={record} game={game} />
          <HouseRules game={game} settings={card.settings} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { minHeight: 30 },
  shrinks: { flexShrink: 1 },
  crown: { padding: 3, borderRadius: RADIUS.pill },
  tally: { flexGrow: 1, flexShrink: 0 },
  amount: { minWidth: 56, alignItems: 'flex-end' },
});
