import { isRated, isStandInTee } from '@parlark/rules/course/detail';
import { formatTeeLength, teeLabel } from '@parlark/rules/course/labels';
import type { Tee } from '@parlark/rules/course/types';
import { formatRating } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { Tap } from '../common/Tap';

function TeeRow({ tee, isChosen, onPress }: { tee: Tee; isChosen: boolean; onPress: () => void }): ReactNode {
  const [{ units }, colors] = [useMe(), useColors()];
  const facts = [tee.par && `Par ${tee.par}`, formatTeeLength(tee, units)].filter(Boolean);
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.row, isChosen && { backgroundColor: colors.totals }]}
    >
      <Row gap={SPACE.md}>
        <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} tone={isChosen ? 'primary' : 'outline'} />
        <Fill>
          <AppText type="title">{teeLabel(tee)}</AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            {facts.join(' · ') || 'No card yet'}
          </AppText>
        </Fill>
        {tee.rating !== null && tee.slope !== null ? (
          <View>
            <AppText type="figureSmall" align="right">
              {formatRating(tee)}
            </AppText>
            <AppText type="caption" tone="onSurfaceVariant" align="right">
              rating / slope
            </AppText>
          </View>
        ) : (
          !isStandInTee(tee) && (
            <AppText type="detail" tone="onSurfaceVariant">
              {isRated(tee) ? 'Rated by nine' : 'Unrated'}
            </AppText>
          )
        )}
      </Row>
      {!tee.confirmed && (
        <Row style={styles.note}>
          <Tag
            kind={tee.isOwn ? 'quiet' : 'notice'}
            label={tee.isOwn ? 'Yours, not yet confirmed' : 'Golfer’s unconfirmed entry'}
          />
        </Row>
      )}
    </Tap>
  );
}

export function TeeList({
  tees,
  chosen,
  onChoose,
}: {
  tees: Tee[];
  chosen: Tee;
  onChoose: (tee: Tee) => void;
}): ReactNode {
  return (
    <Panel flush>
      <View role="radiogroup" aria-label="Tees">
        {tees.map((tee) => (
          <TeeRow key={tee.id} tee={tee} isChosen={tee === chosen} onPress={() => onChoose(tee)} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.xs },
  note: { marginLeft: 24 + SPACE.md },
});
