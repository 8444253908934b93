import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../components/common/feedback';

const QUESTION = {
  title: 'Discard what you entered?',
  message: 'It is not saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before a screen with unsaved work is left. Call what it returns once the work is saved, before moving on. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void Promise.resolve(isSaved.current || askToConfirm(QUESTION)).then((mayLeave) => {
      if (mayLeave) navigation.dispatch(data.action);
    });
  });
  return () => {
    isSaved.current = true;
  };
}
