import type { historyRoutes } from '@parlark/contract/history';
import { invalidField } from '@parlark/rules/refusal';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { Question } from './brought';
import { saveImport } from './save';

export function historyHandlers({ db }: Context): Handlers<typeof historyRoutes> {
  return {
    async 'POST /history/preview'({ body, caller }) {
      const { planImport } = await import('./plan');
      try {
        return (await planImport(db, body, caller.user)).summary;
      } catch (error) {
        if (error instanceof Question) return { question: error.question };
        throw error;
      }
    },

    async 'POST /history/import'({ body, caller }) {
      const { planImport } = await import('./plan');
      const plan = await planImport(db, body, caller.user).catch((error: unknown) => {
        throw error instanceof Question ? invalidField(error.question.field, error.message) : error;
      });
      await saveImport(db, plan, caller.user.id);
      return plan.summary;
    },
  };
}
