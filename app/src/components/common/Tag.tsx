import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const KINDS = {
  leader: ['gold', 'onGold'],
  solid: ['selected', 'onSelected'],
  quiet: ['primaryContainer', 'onPrimaryContainer'],
  notice: ['notice', 'onNotice'],
} as const;

interface Props {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

/** A small chip that is read, not tapped. The leader's is gold, with a crown. */
export function Tag({ label, kind = 'quiet', icon = kind === 'leader' ? 'crown' : undefined }: Props): ReactNode {
  const [fill, ink] = KINDS[kind];
  return (
    <Row gap={6} style={[styles.tag, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <AppText
        type="detail"
        tone={ink}
        weight={kind === 'leader' ? 'bold' : undefined}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 28, maxWidth: '100%', paddingHorizontal: 10, borderRadius: RADIUS.chip },
  label: { flexShrink: 1 },
});
