import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Fill, Row } from '../common/Row';
import { Tap } from '../common/Tap';
import { Avatar } from './Avatar';

interface Props {
  name: string;
  detail?: string | null;
  isGroup?: boolean;
  onPress?: () => void;
  /** Read as part of the row. */
  end?: ReactNode;
  /** Controls of their own, beside it. */
  actions?: ReactNode;
}

/** A golfer or a chat in a list. */
export function PersonRow({ name, detail, isGroup, onPress, end, actions }: Props): ReactNode {
  const content = (
    <Row gap={SPACE.md} style={styles.content}>
      <Avatar name={name} isGroup={isGroup} />
      <Fill>
        <AppText type="title" numberOfLines={2}>
          {name}
        </AppText>
        {detail ? (
          <AppText type="detail" tone="onSurfaceVariant" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </Fill>
      {end}
    </Row>
  );
  return (
    <Row gap={0} style={styles.row}>
      <Fill>{onPress ? <Tap onPress={onPress}>{content}</Tap> : content}</Fill>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.sm },
  content: { minHeight: 64, paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
});
