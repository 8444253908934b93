import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';
import { Tap } from '../common/Tap';

interface Props {
  label: string;
  count: number | null;
  onStep: (by: 1 | -1) => void;
}

/** A tally that is blank until it is tapped. */
export function Counter({ label, count, onStep }: Props): ReactNode {
  const colors = useColors();
  const tone = count ? 'onSelected' : 'onSurface';
  return (
    <Row
      gap={0}
      style={[styles.pill, { borderColor: colors.outline }, !!count && { backgroundColor: colors.selected }]}
    >
      <Tap onPress={() => onStep(1)} style={[styles.more, count !== null && styles.beforeMinus]}>
        <AppText type="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {count === null ? label : `${count} ${label}`}
        </AppText>
      </Tap>
      {count !== null && (
        <IconAction icon="minus" label={`${label}: one fewer`} tone={tone} onPress={() => onStep(-1)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, borderWidth: 1, borderRadius: TOUCH },
  more: { flex: 1, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  beforeMinus: { alignItems: 'flex-end' },
});
