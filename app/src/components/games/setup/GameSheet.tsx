import { GAMES, nameOf, settingsOf } from '@parlark/rules/games/catalogue';
import { readStake, stakeText } from '@parlark/rules/games/currencies';
import { hasSides } from '@parlark/rules/games/lineUp';
import { hasPresses } from '@parlark/rules/games/paid';
import type { GameTerms, Settings } from '@parlark/rules/games/types';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../common/ActionButton';
import { notify } from '../../common/feedback';
import { IconAction } from '../../common/IconAction';
import { LabelledChoice } from '../../common/LabelledChoice';
import { Sheet } from '../../common/Sheet';
import { HouseRules } from '../HouseRules';
import { OrderEditor, SidesEditor } from './LineUpEditor';
import { LineUpNote } from './LineUpNote';
import { offerPro } from './offerPro';
import { AnimalsEditor, PressEditor, StrokesEditor } from './RuleEditors';
import { StakeEditor } from './StakeEditor';

interface Props {
  record: RoundRecord;
  game: GameTerms;
  isPro: boolean;
  /** Closing the sheet, by any route, keeps what was chosen. */
  onDone: (game: GameTerms) => void;
  onRemove: () => void;
}

export function GameSheet({ record, game: opened, isPro, onDone, onRemove }: Props): ReactNode {
  const [draft, setDraft] = useState(opened);
  const settings = settingsOf(draft, record.players);
  const [typedStake, setTypedStake] = useState(() => stakeText(opened.stakeCents, settings.currency));
  const stake = readStake(typedStake, settings.currency);
  const stakeProblem = 'problem' in stake ? stake.problem : undefined;
  const game = 'cents' in stake ? { ...draft, stakeCents: stake.cents } : draft;
  const rules = GAMES[game.type];
  const onChange = (changes: Partial<Settings>): void =>
    setDraft((last) => ({ ...last, settings: { ...last.settings, ...changes } }));
  const LineUpEditor = hasSides(game.type) ? SidesEditor : OrderEditor;

  function close(andThen?: () => void): void {
    if (stakeProblem) return notify(stakeProblem);
    onDone(game);
    andThen?.();
  }

  const remove = <IconAction icon="delete-outline" label="Remove this game" tone="onSurface" onPress={onRemove} />;
  return (
    <Sheet
      title={nameOf(game)}
      actions={remove}
      foot={<ActionButton label="Done" onPress={close} />}
      onClose={() => close()}
    >
      <StakeEditor
        unit={rules.stakeUnit(settings)}
        text={typedStake}
        problem={stakeProblem}
        currency={settings.currency}
        onType={setTypedStake}
        onCurrency={(currency) => onChange({ currency })}
      />
      {rules.variants.map(({ setting, label, options }) => (
        <LabelledChoice<unknown>
          key={setting}
          label={label}
          options={options}
          value={settings[setting]}
          onChange={(value) => onChange({ [setting]: value })}
        />
      ))}
      {game.type === 'animals' && <AnimalsEditor settings={settings} onChange={onChange} />}
      {isPro || hasPresses(opened) ? (
        <PressEditor
          game={game}
          settings={settings}
          onChange={onChange}
          onAllow={(pressesAllowed) => setDraft((last) => ({ ...last, pressesAllowed }))}
        />
      ) : (
        <ActionButton kind="outlined" icon="lock" label="Presses need Pro" onPress={() => close(offerPro)} />
      )}
      <LineUpEditor group={record.players} settings={settings} onChange={onChange} />
      {rules.measure(settings) && <StrokesEditor settings={settings} onChange={onChange} />}
      <LineUpNote record={record} game={game} />
      <HouseRules game={game} settings={settings} />
    </Sheet>
  );
}
