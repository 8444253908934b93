// A game's terms, in words.
import type { RoundRecord } from '../round/types';
import { GAMES, seatingOf } from './catalogue';
import { hasSides } from './lineUp';
import { hasPresses } from './paid';
import type { GameTerms, Settings } from './types';
import { formatAmount, namerOf, unitStake } from './words';

/** "$1 a skin · Net · Presses". */
export function termsLine(game: GameTerms, settings: Settings): string {
  const rules = GAMES[game.type];
  const allowance = settings.allowancePct === 100 ? '' : ` ${settings.allowancePct}%`;
  return [
    game.stakeCents === 0 ? 'For points' : `${formatAmount(game.stakeCents, game)} ${rules.stakeUnit(settings)}`,
    rules.measure(settings) && (settings.net ? `Net${allowance}` : 'Gross'),
    hasPresses(game) && (settings.autoPress ? 'Auto presses' : 'Presses'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Who plays, where that needs saying, and the strokes they get. */
export function lineUpLines(record: RoundRecord, game: GameTerms): string[] {
  const { settings, players, handicaps } = seatingOf(record, game);
  const names = namerOf(record.players);
  const lines: string[] = [];
  if (hasSides(game.type)) lines.push(settings.sides.map((side) => names(...side)).join(' v '));
  else if (game.type === 'wolf') lines.push(`Order: ${settings.players.map((id) => names(id)).join(', ')}`);
  else if (players.length < record.players.length) lines.push(`Only ${names(...settings.players)}`);

  const strokes = Object.entries(handicaps)
    .filter(([, count]) => count !== 0)
    .map(([id, count]) => `${names(id)} ${count > 0 ? count : `gives ${-count}`}`);
  if (strokes.length === 0) return lines;
  const unrated = players.filter(({ courseHandicap }) => courseHandicap === null).map(({ id }) => id);
  const scratch = unrated.length > 0 ? [`No handicap, so off scratch: ${names(...unrated)}`] : [];
  return [...lines, `Strokes: ${strokes.join(', ')}`, ...scratch];
}

function strokesRule({ net, offLow, allowancePct }: Settings): string {
  if (!net) return 'Gross scores count, with no handicap strokes.';
  const share = allowancePct === 100 ? '' : `${allowancePct}% of `;
  return offLow
    ? `Scores are net: the lowest handicap gets no strokes, and the others get ${share}the difference.`
    : `Scores are net: everyone gets ${share}their course handicap.`;
}

function pressRules({ type, pressesAllowed }: GameTerms, { autoPress, nassau, noLastHolePress }: Settings): string[] {
  const manual =
    type === 'match'
      ? 'A side that is down in the newest bet may press: a new bet at the same stake, to the same last hole.'
      : 'Anyone who is behind may press: the same game again, at the same stake, from the next hole on.';
  const rules = pressesAllowed ? [manual] : [];
  if (autoPress && type === 'match') {
    rules.push(`A press starts by itself when the newest bet${nassau ? ' of a nine' : ''} goes 2 down.`);
  }
  return rules.length > 0 && noLastHolePress ? [...rules, 'No press starts on the last hole of a bet.'] : rules;
}

export function houseRulesOf(game: GameTerms, settings: Settings): string[] {
  const rules = GAMES[game.type];
  return [
    ...rules.houseRules(settings, formatAmount(unitStake(game), game)),
    ...(rules.measure(settings) ? [strokesRule(settings)] : []),
    ...pressRules(game, settings),
  ];
}
