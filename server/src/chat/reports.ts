// What `npm run chat:reports` does.
import { id } from '@parlark/contract/common';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { OperatorError } from '../operatorError';
import { messageReports, messages } from './tables';

export const USAGE = `npm run chat:reports                        lists reported messages
npm run chat:reports -- dismiss MESSAGE_ID  keeps the message and closes its reports
npm run chat:reports -- remove MESSAGE_ID   deletes the message`;

/** A golfer's words on one line, with nothing in them that a terminal would act on. */
function quoted(text: string): string {
  return JSON.stringify(text).replace(/[\p{Cc}\p{Cf}]/gu, (hidden) => `\\u{${hidden.codePointAt(0)?.toString(16)}}`);
}

async function listReports(db: Database): Promise<string> {
  const reporters = alias(users, 'reporters');
  const reports = await db
    .select({
      report: messageReports,
      message: { text: messages.text, sentAt: messages.sentAt, senderId: messages.senderId },
      sender: users.displayName,
      reporter: reporters.displayName,
    })
    .from(messageReports)
    .innerJoin(messages, eq(messages.id, messageReports.messageId))
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(reporters, eq(reporters.id, messageReports.reporterId))
    .orderBy(messageReports.reportedAt);
  const entries = reports.map(({ report, message, sender, reporter }) =>
    [
      `Message   ${report.messageId}`,
      `Sent      ${message.sentAt} by ${quoted(sender)} (${message.senderId})`,
      `Text      ${quoted(message.text)}`,
      `Reported  ${report.reportedAt} by ${quoted(reporter)} (${report.reporterId})`,
      `Reason    ${quoted(report.reason)}`,
    ].join('\n'),
  );
  return entries.join('\n\n') || 'No message is reported.';
}

/** Returns what to print. */
export async function reviewReports(db: Database, [action, ...rest]: string[]): Promise<string> {
  if (action === undefined) return listReports(db);
  const messageId = id.safeParse(rest.join(' ')).data;
  if (!messageId || (action !== 'dismiss' && action !== 'remove')) throw new OperatorError(USAGE);

  const { rowCount } = await db.delete(messageReports).where(eq(messageReports.messageId, messageId));
  if (!rowCount) throw new OperatorError(`No reported message has the id ${messageId}.`);
  if (action === 'dismiss') return 'Dismissed. The message stays.';
  await db.delete(messages).where(eq(messages.id, messageId));
  return 'The message is removed.';
}
