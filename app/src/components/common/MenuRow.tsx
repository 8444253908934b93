import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Tap } from './Tap';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Shown at the end, in place of the chevron. */
  end?: ReactNode;
  danger?: boolean;
}

/** One line of a menu or a short list, for a flush `Panel` or a `Sheet`. */
export function MenuRow({ title, detail, icon, onPress, end, danger }: Props): ReactNode {
  const content = (
    <Row gap={SPACE.md} style={styles.row}>
      {icon && <Icon name={icon} tone={danger ? 'error' : 'primary'} />}
      <Fill>
        <AppText type="title" tone={danger ? 'error' : 'onSurface'}>
          {title}
        </AppText>
        {detail ? (
          <AppText type="detail" tone="onSurfaceVariant">
            {detail}
          </AppText>
        ) : null}
      </Fill>
      {end ?? (onPress && <Icon name="chevron-right" tone="outline" />)}
    </Row>
  );
  return onPress ? <Tap onPress={onPress}>{content}</Tap> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
