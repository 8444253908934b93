// The two page shells. Each keeps its content clear of the status bar, the footer and the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme/theme';
import { useFooterClearance } from '../footer/footerSize';
import { Loaded, type Loadable } from './Loaded';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface PageProps {
  /** A `PageHeader`, or one of the headers in `SectionTabs`. */
  header: ReactNode;
  children?: ReactNode;
}

function useContentStyle(): ViewStyle[] {
  return [styles.content, { paddingBottom: useFooterClearance() + SPACE.lg }];
}

function Shell({ header, children }: PageProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header}
      {children}
    </KeyboardAvoidingView>
  );
}

export function Page({ header, children }: PageProps): ReactNode {
  return (
    <Shell header={header}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()}>
        {children}
      </ScrollView>
    </Shell>
  );
}

interface ListProps<Item> extends PageProps {
  from: Loadable<readonly Item[]>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: StateMessageProps;
}

/** A long list with its loading, offline, error and empty states. Children scroll above the list. */
export function ListPage<Item>({ header, children, from, keyOf, renderItem, empty }: ListProps<Item>): ReactNode {
  return (
    <Shell header={header}>
      <FlatList
        data={from.data}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={8}
        ListHeaderComponent={children ? <>{children}</> : null}
        ListHeaderComponentStyle={styles.above}
        ListEmptyComponent={<Loaded from={from}>{() => <StateMessage {...empty} />}</Loaded>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(), styles.list]}
      />
    </Shell>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.md },
  list: { gap: SPACE.sm },
  above: { gap: SPACE.md, marginBottom: SPACE.xs },
});
