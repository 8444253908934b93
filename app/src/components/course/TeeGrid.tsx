import { UNIT_NAMES } from '@parlark/rules/distance/units';
import type { ReactNode } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import { TYPE } from '../../theme/type';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { Row } from '../common/Row';
import type { TeeValues } from './teeForm';

type Column = keyof TeeValues['holes'][number];

/** Text to which no digit could be added, so the cursor can move down the card by itself. */
const FINISHED: Record<Column, RegExp> = { par: /^\d$/, strokeIndex: /^([2-9]|\d\d)$/, metres: /^\d{3}$/ };
const MOST_DIGITS: Record<Column, number> = { par: 1, strokeIndex: 2, metres: 4 };

interface Props {
  form: UseFormReturn<TeeValues>;
  /** Every cell of the card, which the nines share so that the cursor runs on from one to the next. */
  inputs: Map<string, TextInput | null>;
  holes: number[];
}

interface CellProps extends Omit<Props, 'holes'> {
  hole: number;
  column: Column;
  heading: string;
}

function Cell({ form, inputs, hole, column, heading }: CellProps): ReactNode {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control: form.control, name: `holes.${hole - 1}.${column}` });
  // The form's own setFocus waits a tick, in which a quick second digit would be lost.
  const moveDown = (): void => inputs.get(`${column} ${hole + 1}`)?.focus();
  return (
    <TextInput
      ref={(input) => {
        ref(input);
        inputs.set(`${column} ${hole}`, input);
      }}
      aria-label={`Hole ${hole} ${heading.toLowerCase()}`}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        if (FINISHED[column].test(text)) moveDown();
      }}
      onBlur={onBlur}
      onSubmitEditing={moveDown}
      submitBehavior="submit"
      inputMode="numeric"
      enterKeyHint="next"
      // A browser selects a moment late, which in an empty cell would catch the first digit typed.
      selectTextOnFocus={value !== ''}
      maxLength={MOST_DIGITS[column]}
      maxFontSizeMultiplier={1.4}
      style={[
        styles.cell,
        styles.input,
        { color: colors.onSurface, borderColor: invalid ? colors.error : colors.outline },
        invalid && { backgroundColor: colors.errorContainer, borderWidth: 2 },
      ]}
    />
  );
}

/** Some holes of a paper card, to be typed a column at a time. */
export function TeeGrid({ form, inputs, holes }: Props): ReactNode {
  const { errors } = useFormState({ control: form.control, name: 'holes' });
  const columns: [Column, string][] = [
    ['par', 'Par'],
    ['strokeIndex', 'Stroke index'],
    ['metres', UNIT_NAMES[useMe().units]],
  ];
  return (
    <View style={styles.grid}>
      <Row aria-hidden>
        <AppText type="caption" tone="onSurfaceVariant" maxFontSizeMultiplier={1.3} style={styles.number}>
          Hole
        </AppText>
        {columns.map(([column, heading]) => (
          <AppText key={column} type="caption" tone="onSurfaceVariant" align="center" style={styles.cell}>
            {heading}
          </AppText>
        ))}
      </Row>
      {holes.map((hole) => {
        const problem = columns.map(([column]) => errors.holes?.[hole - 1]?.[column]?.message).find(Boolean);
        return (
          <View key={hole}>
            <Row>
              <AppText type="figureSmall" style={styles.number}>
                {hole}
              </AppText>
              {columns.map(([column, heading]) => (
                <Cell key={column} form={form} inputs={inputs} hole={hole} column={column} heading={heading} />
              ))}
            </Row>
            <ErrorText message={problem} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.xs },
  number: { width: 36, textAlign: 'center' },
  cell: { flex: 1, minWidth: 0 },
  input: { ...TYPE.figureSmall, minHeight: TOUCH, borderWidth: 1, borderRadius: RADIUS.chip, textAlign: 'center' },
});
