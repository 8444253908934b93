import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { go } from '../../navigation/go';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { Choice, type Option } from './Choice';
import { IconAction } from './IconAction';
import { Fill, Row } from './Row';

interface Props {
  title: string;
  actions?: ReactNode;
  /** A page that the footer leads to has no way back. */
  isTop?: boolean;
}

export function PageHeader({ title, actions, isTop }: Props): ReactNode {
  return (
    <Row gap={SPACE.xs} style={[styles.header, isTop && styles.top, { marginTop: useSafeAreaInsets().top }]}>
      {!isTop && <IconAction icon="arrow-left" label="Back" onPress={go.back} />}
      <AppText
        type={isTop ? 'pageTitle' : 'section'}
        tone={isTop ? 'primary' : 'onSurface'}
        role="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

interface TabsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  actions?: ReactNode;
}

/** The square segmented header that stands in for a title bar. */
export function TabsHeader<Value>({ actions, ...props }: TabsProps<Value>): ReactNode {
  const colors = useColors();
  const title = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: colors.surface }}>
      <View role="heading" aria-level={1} aria-label={title} />
      <Row gap={0} style={{ borderBottomWidth: 1, borderColor: colors.outlineVariant }}>
        <Fill>
          <Choice shape="tabs" {...props} />
        </Fill>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 6, paddingTop: SPACE.sm },
  top: { paddingLeft: SPACE.lg },
  title: { flex: 1, minWidth: 0 },
});
