import { houseRulesOf } from '@parlark/rules/games/describe';
import type { GameTerms, Settings } from '@parlark/rules/games/types';
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';

export function HouseRules({ game, settings }: { game: GameTerms; settings: Settings }): ReactNode {
  return (
    <Panel tone="totals">
      <AppText type="title" role="heading" aria-level={3}>
        House rules
      </AppText>
      {houseRulesOf(game, settings).map((rule) => (
        <AppText key={rule} type="detail">
          {rule}
        </AppText>
      ))}
    </Panel>
  );
}
