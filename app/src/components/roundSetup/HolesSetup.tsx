import { span } from '@parlark/rules/numbers';
import { nineOf } from '@parlark/rules/round/layout';
import type { Plan } from '@parlark/rules/round/plan';
import { nineCount, routingOverNines, routingsOf, type Routing } from '@parlark/rules/round/routing';
import { inCardOrder } from '@parlark/rules/round/rows';
import { useState, type ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Choice } from '../common/Choice';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Sheet } from '../common/Sheet';

interface Props {
  /** How many holes the course has. */
  holeCount: number;
  /** A club's own names for its nines. */
  loops?: readonly (string | null)[];
  /** With its holes in play order. */
  round: Routing;
  onChange: (changes: Partial<Plan>) => void;
}

function WaysRound({ holeCount, round, onChange }: Props): ReactNode {
  const routings = routingsOf(holeCount);
  return (
    <Choice
      label="Holes"
      options={routings.map((value) => ({ value, label: value.name }))}
      value={routings.find(({ holes }) => holes.join() === inCardOrder(round.holes).join()) ?? null}
      onChange={(routing) => onChange({ routing })}
    />
  );
}

function ClubNines({ holeCount, loops = [], round, onChange }: Props): ReactNode {
  const nines = span(0, nineCount(holeCount) - 1).map((value) => ({
    value,
    label: `${value * 9 + 1}–${value * 9 + 9}`,
  }));
  const first = nineOf(round.groundHoles.slice(0, 9)) ?? 0;
  const second = round.holes.length > 9 ? nineOf(round.groundHoles.slice(9)) : null;
  return (
    <>
      <AppText type="label">{['First nine', loops[first]].filter(Boolean).join(' · ')}</AppText>
      <Choice
        label="First nine"
        options={nines}
        value={first}
        onChange={(nine) => onChange({ routing: routingOverNines(nine, second) })}
      />
      <AppText type="label">{['Second nine', second !== null && loops[second]].filter(Boolean).join(' · ')}</AppText>
      <Choice<number | null>
        label="Second nine"
        options={[...nines, { value: null, label: 'None' }]}
        value={second}
        onChange={(nine) => onChange({ routing: routingOverNines(first, nine) })}
      />
    </>
  );
}

export function RoutingChoice(props: Props): ReactNode {
  return nineCount(props.holeCount) > 2 ? <ClubNines {...props} /> : <WaysRound {...props} />;
}

const HOLES_A_LINE = 6;

export function HolesSetup(props: Props): ReactNode {
  const { round, onChange } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const rows = inCardOrder(round.holes);
  const perLine = rows.length === 9 ? 3 : HOLES_A_LINE;
  const lines = span(0, Math.ceil(rows.length / perLine) - 1).map((line) =>
    rows.slice(line * perLine, (line + 1) * perLine),
  );

  return (
    <>
      <RoutingChoice {...props} />
      <Panel flush>
        <MenuRow icon="golf-tee" title={`Start on hole ${round.holes[0]}`} onPress={() => setIsChoosing(true)} />
      </Panel>
      {isChoosing && (
        <Sheet title="Starting hole" onClose={() => setIsChoosing(false)}>
          {lines.map((holes) => (
            <Choice
              key={holes[0]}
              label={`Holes ${holes[0]} to ${holes.at(-1)}`}
              options={holes.map((value) => ({ value, label: String(value) }))}
              value={round.holes[0] ?? null}
              onChange={(firstHole) => {
                onChange({ firstHole });
                setIsChoosing(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
