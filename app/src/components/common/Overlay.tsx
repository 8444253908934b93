import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useOnScreenChange } from '../../hooks/useOnScreenChange';
import { useModalKeys } from '../../hooks/useModalKeys';
import { SPACE, useColors } from '../../theme/theme';
import { blockDoubleTap } from './DoubleTapGuard';

interface Props {
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  onKey?: (key: string) => void;
  children: ReactNode;
}

const openOverlays = createStore<number>(() => 0);

export function useHasOverlay(): boolean {
  return useStore(openOverlays, (count) => count > 0);
}

function Layer({ label, place, onClose, onKey, children }: Props): ReactNode {
  const dialog = useRef<View>(null);
  const backgroundColor = useColors().backdrop;
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  useModalKeys(dialog, onClose, onKey);
  // A notice or a notification can open another screen, which this would go on covering.
  useOnScreenChange(onClose);
  useEffect(() => {
    openOverlays.setState((count) => count + 1);
    return () => openOverlays.setState((count) => count - 1);
  }, []);
  useLayoutEffect(() => {
    blockDoubleTap();
    return blockDoubleTap;
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, { justifyContent: place, paddingTop }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      <View ref={dialog} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={styles.dialog}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Covers the screen and its footer. It is drawn outside the navigator, so its content moves about with `go`. */
export function Overlay(props: Props): ReactNode {
  return (
    <Portal>
      <Layer {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
