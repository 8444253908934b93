import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface Props {
  title: string;
  onClose: () => void;
  /** Hears a computer's keyboard. */
  onKey?: (key: string) => void;
  /** Controls beside the close button. */
  actions?: ReactNode;
  /** No side padding, for a sheet of `MenuRow`s. */
  flush?: boolean;
  /** Stays in reach at the bottom while the rest scrolls. */
  foot?: ReactNode;
  children: ReactNode;
}

/** A sheet over the foot of the screen. Render it to open it, and close it before going to another screen. */
export function Sheet({ title, onClose, onKey, actions, flush, foot, children }: Props): ReactNode {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.lg);
  return (
    <Overlay label={title} place="flex-end" onClose={onClose} onKey={onKey}>
      <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
        <Row gap={0} style={styles.head}>
          <AppText type="section" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {actions}
          <IconAction icon="close" label="Close" tone="onSurface" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[!flush && styles.padded, { paddingBottom: foot ? SPACE.xs : paddingBottom }]}
        >
          {children}
        </ScrollView>
        {foot && <View style={[styles.padded, styles.foot, { paddingBottom }]}>{foot}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  head: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  foot: { paddingTop: SPACE.sm },
  title: { flex: 1, minWidth: 0 },
  padded: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
