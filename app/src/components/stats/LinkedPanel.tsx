import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACE } from '../../theme/theme';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

/** A card with a way to more at its foot. */
export function LinkedPanel({
  link,
  onPress,
  children,
}: {
  link: string;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Panel flush>
      <View style={styles.content}>{children}</View>
      <Divider />
      <MenuRow title={link} onPress={onPress} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.sm },
});
