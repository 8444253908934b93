import { sum } from '@parlark/rules/numbers';
import type { ReadRow } from '@parlark/rules/scorecard/types';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';

interface Props {
  row: ReadRow;
  title: string;
  icon: IconName;
  onPress: () => void;
}

/** A row as it looks on the paper, by its name and first nine, for the golfer to say whose it is. */
export function RowPreview({ row, title, icon, onPress }: Props): ReactNode {
  const strokes = row.cells.flatMap(({ value }) => value ?? []);
  const pictures = row.cells.flatMap(({ picture }) => picture ?? []).slice(0, 9);
  return (
    <Panel onPress={onPress}>
      <Row>
        <Image source={{ uri: row.namePicture }} aria-hidden style={styles.name} />
        <Fill>
          <AppText type="title">{title}</AppText>
          <AppText type="caption" tone="onSurfaceVariant">
            {strokes.length} holes
          </AppText>
        </Fill>
        <AppText type="figure">{sum(strokes)}</AppText>
        <Icon name={icon} />
      </Row>
      <Row gap={1} aria-hidden style={styles.strip}>
        {pictures.map((uri, at) => (
          <Image key={at} source={{ uri }} style={styles.cell} />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  name: { width: 96, height: 38, borderRadius: RADIUS.chip },
  strip: { borderRadius: RADIUS.chip, overflow: 'hidden' },
  cell: { flex: 1, height: 38 },
});
