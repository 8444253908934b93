// Messages and questions that any code can raise. `NoticeBar` and `QuestionDialog` draw them.
import { createStore } from 'zustand/vanilla';
import { go } from '../../navigation/go';
import { ApiError } from '../../services/api/errors';

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Feedback {
  notice: Notice | null;
  question: (Question & { answer: (isConfirmed: boolean) => void }) | null;
}

export const feedback = createStore<Feedback>(() => ({ notice: null, question: null }));

export function notify(message: string, action?: Notice['action']): void {
  feedback.setState({ notice: { message, action } });
}

export function dismissNotice(): void {
  feedback.setState({ notice: null });
}

export function askToConfirm(question: Question): Promise<boolean> {
  feedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      feedback.setState({ question: null });
      resolve(isConfirmed);
    }
    feedback.setState({ question: { ...question, answer } });
  });
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}

/** Tells the golfer what failed. A paid action that was refused opens the upgrade page. */
export function reportFailure(error: unknown): void {
  if (error instanceof ApiError && error.code === 'pro_required') go.to('Upgrade');
  else notify(messageOf(error));
}

/** Asks before something that was typed is thrown away. */
export function askToDiscard(title: string, message: string): Promise<boolean> {
  return askToConfirm({ title, message, confirmLabel: 'Discard', cancelLabel: 'Keep editing', danger: true });
}
