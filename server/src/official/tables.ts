import { HANDICAP_SYSTEMS, LINK_STATUSES } from '@parlark/rules/official/types';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { moment, tenths } from '../database/columns';

export const handicapLinks = pgTable('handicap_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  system: text({ enum: HANDICAP_SYSTEMS }).notNull(),
  memberId: text().notNull(),
  status: text({ enum: LINK_STATUSES }).notNull(),
  index: tenths(),
  lastSyncAt: moment(),
  problem: text(),
  approvalUrl: text(),
});
