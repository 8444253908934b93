import { CURRENCIES, type Currency } from '@parlark/rules/games/currencies';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../theme/theme';
import { ActionButton } from '../../common/ActionButton';
import { Field } from '../../common/Field';
import { Labelled } from '../../common/Labelled';
import { Fill, Row } from '../../common/Row';
import { ToggleChip } from '../ToggleChip';

interface Props {
  /** What one stake buys. */
  unit: string;
  text: string;
  problem: string | undefined;
  currency: Currency;
  onType: (text: string) => void;
  onCurrency: (currency: Currency) => void;
}

export function StakeEditor({ unit, text, problem, currency, onType, onCurrency }: Props): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(code: Currency): void {
    onCurrency(code);
    setIsChoosing(false);
  }

  return (
    <>
      <Row style={styles.row}>
        <Fill>
          <Field
            label={`Stake, ${unit}`}
            value={text}
            onChangeText={onType}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={12}
            hint="0 plays for points"
            error={problem}
          />
        </Fill>
        <ActionButton
          kind="outlined"
          icon={isChoosing ? 'chevron-up' : 'chevron-down'}
          label={currency}
          onPress={() => setIsChoosing(!isChoosing)}
          style={styles.currency}
        />
      </Row>
      {isChoosing && (
        <Labelled label="Currency for all this round’s games">
          <Row wrap gap={SPACE.xs}>
            {CURRENCIES.map((code) => (
              <ToggleChip key={code} label={code} isOn={code === currency} onPress={() => choose(code)} />
            ))}
          </Row>
        </Labelled>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', marginTop: SPACE.xs },
  currency: { marginTop: SPACE.xs },
});
