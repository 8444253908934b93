import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Tap } from '../common/Tap';

interface Props {
  isOwn: boolean;
  /** Who sent it, where that is not plain. */
  sender?: string;
  text: string;
  footnote: string;
  onPress: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}

export function Bubble({ isOwn, sender, text, footnote, children, ...presses }: Props): ReactNode {
  const colors = useColors();
  return (
    <Tap
      {...presses}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.theirs,
        { backgroundColor: isOwn ? colors.selected : colors.tile },
      ]}
    >
      {sender && (
        <AppText type="label" tone="primary" numberOfLines={1}>
          {sender}
        </AppText>
      )}
      {children}
      {text !== '' && <AppText tone={isOwn ? 'onSelected' : 'onSurface'}>{text}</AppText>}
      <AppText type="caption" tone={isOwn ? 'onSelected' : 'onSurfaceVariant'} align="right">
        {footnote}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    marginTop: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
});
