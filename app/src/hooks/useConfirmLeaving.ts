import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from '../components/common/feedback';

/** Asks before the screen is left with unsaved work. The message says what would be lost. */
export function useConfirmLeaving(hasUnsavedWork: boolean, message: string): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void askToConfirm({
      title: 'Leave without saving?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
