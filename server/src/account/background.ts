import { lt } from 'drizzle-orm';
import { deleteExpiredTokens } from '../auth/deletedAccounts';
import { endSessions, isAbandoned } from '../auth/sessions';
import { mailedCodes } from '../auth/tables';
import type { Background, Context } from '../context';
import { eraseAccount, queueErasure } from './erasure';
import { erasures } from './tables';

export function accountBackground(context: Context): Background {
  const { db } = context;
  return {
    tasks: {
      eraseAccount: (payload) => eraseAccount(context, (payload as { userId: string }).userId),

      async tidyAccounts() {
        await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, new Date().toISOString()));
        await endSessions(db, isAbandoned);
        await deleteExpiredTokens(db);
        // An erasure whose process was killed, or that has used up its retries, starts afresh.
        for (const { userId } of await db.select().from(erasures)) await queueErasure(db, userId);
      },
    },
    crontab: ['7 * * * * tidyAccounts'],
  };
}
