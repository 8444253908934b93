import { STORE_NAMES, SUBSCRIPTION_STATUSES } from '@parlark/rules/pro';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment } from '../database/columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: STORE_NAMES }).notNull(),
    providerRef: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: SUBSCRIPTION_STATUSES }).notNull(),
    renewsAt: moment(),
    /** A newer purchase has taken this one's place, so it grants nothing, whatever the store says of it. */
    isReplaced: boolean().notNull(),
    checkedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.providerRef] }), index().on(table.userId)],
);

/** Google goes on calling a refunded subscription active, and lists a refund for only 30 days. */
export const refundedOrders = pgTable('refunded_orders', { orderId: text().primaryKey() });
