import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Android's Back closes an overlay, and leaves the screen under it. */
export function useModalKeys(
  _dialog: RefObject<View | null>,
  onClose: () => void,
  _onKey?: (key: string) => void,
): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
