import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToDiscard } from '../components/common/feedback';

/**
 * Asks before the screen is left with unsaved work. The message says what would be lost. A screen that saves and moves
 * on in one step calls what this returns in between.
 */
export function useConfirmLeaving(hasUnsavedWork: boolean, message: string): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void askToDiscard('Leave without saving?', message).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });
  return () => {
    isSaved.current = true;
  };
}
