import { randomUUID } from 'node:crypto';
import { span } from '@parlark/rules/numbers';
import { messages } from '@parlark/server/chat/tables';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { PARS } from '../support/golf';
import { addCourse, playRound, startRoundOn } from '../support/play';
import { sheet } from '../support/scoring';
import { addGolfers, befriend, openChat, say } from '../support/together';

const composer = (page) => page.getByRole('textbox', { name: 'Message' });

test('two golfers become friends, compare their games, and chat with and without a signal', async ({
  page,
  server,
  openAs,
}) => {
  const [ann, zoe] = await addGolfers(server, 'Ann', 'Zoë Quist');
  const course = await addCourse(ann);
  const { round } = await playRound(course, ann, [PARS.map((par) => par + 1), PARS.map((par) => par + 2)], {
    others: [{ userId: zoe.id }],
  });
  for (const adjustedGross of [85, 80]) await startRoundOn(course, ann, { adjustedGross });
  for (const adjustedGross of [95, 90, 84]) await startRoundOn(await addCourse(zoe), zoe, { adjustedGross });

  await openAs(ann, '/my/friends');
  await expect(shown(page, 'No friends yet')).toBeVisible();
  await page.getByRole('searchbox').fill('zoe');
  await button(page, 'Add Zoë Quist').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await expectAccessible(page);
  await zoe.api('POST /friends/:id/accept', { params: { id: ann.id } });
  await button(page, 'Zoë Quist').click();
  await expect(shown(page, 'You give Zoë 4 strokes')).toBeVisible();
  await expect(shown(page, '1Won')).toBeVisible();
  await expectAccessible(page);

  await mainAction(page).click();
  await composer(page).fill('<b>Saturday?</b>');
  await composer(page).press('Enter');
  const thread = await openChat(zoe, [ann]);
  await say(zoe, thread, 'Ten o’clock');
  await expect(shown(page, 'Ten o’clock')).toBeVisible();
  await expect(shown(page, '<b>Saturday?</b>')).toBeVisible();
  await expectAccessible(page);

  await goOffline(page);
  await composer(page).fill('Sent from the woods');
  await button(page, 'Send').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Ten o’clock')).toBeVisible();
  await say(zoe, thread, 'Missed me?');
  await page.context().setOffline(false);
  await expect(shown(page, 'Missed me?')).toBeVisible();
  await expect(shown(page, /Waiting to send|Sending/)).toBeHidden();
  await expect(shown(page, 'Sent from the woods')).toHaveCount(1);

  await page.goto(`/round/${round.id}`);
  await button(page, 'Send to a chat').click();
  await button(sheet(page), 'Zoë Quist').click();
  await button(page, 'Open chat').click();
  await button(page, /Open scorecard/).click();
  await expect(page.getByRole('row', { name: /^1 Ann Finished 90/ })).toBeVisible();
});

test('a group chat notifies, counts unread, pages back, and can be reported, blocked and left', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const [ann, bo, cy] = await addGolfers(server, 'Ann', 'Bo', 'Cy');
  await befriend(ann, bo, cy);
  await context.grantPermissions(['notifications']);
  await openAs(ann, '/my/chats/new');
  for (const name of ['Bo', 'Cy']) await page.getByRole('checkbox', { name }).click();
  await mainAction(page).click();
  await expect(shown(page, 'Give the group a name.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Group name' }).fill('Saturday');
  await mainAction(page).click();
  await expect(composer(page)).toBeVisible();
  await button(page, 'Back').click();

  const [group] = (await bo.api('GET /threads')).threads;
  const history = span(1, 55).map((seq) => ({
    id: randomUUID(),
    threadId: group.id,
    seq,
    senderId: bo.id,
    text: `Note ${seq}`,
  }));
  await server.db.insert(messages).values(history);
  await server.context.pool.query('update threads set last_seq = 55 where id = $1', [group.id]);
  const raised = async () => (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body);
  expect(await page.evaluate(raised)).toEqual([]);
  await say(cy, group, 'Rude remark');
  await expect.poll(() => page.evaluate(raised)).toEqual(['Rude remark']);
  await button(page, 'Chats, 56 unread').click();
  await expect(button(page, /^Saturday Cy: Rude remark/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Saturday/).click();

  await button(page, /^Cy Rude remark/).click();
  await button(page, 'Report').click();
  await button(page, 'Abuse or harassment').click();
  await button(page, 'Block them').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'Rude remark')).toBeHidden();
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'Note 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 20_000 });

  await button(page, 'Chat menu').click();
  await button(page, 'Leave the group').click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'No chats yet')).toBeVisible();

  await button(page, 'Me').click();
  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(page.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Blocked golfers').click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
});

test('retrying a new group after a lost reply creates it once', async ({ page, server, openAs }) => {
  const [ann, bo, cy] = await addGolfers(server, 'Ann', 'Bo', 'Cy');
  await befriend(ann, bo, cy);
  await openAs(ann, '/my/chats/new');
  for (const name of ['Bo', 'Cy']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Saturday');
  await page.route('/threads', (route) => route.fetch().then(() => route.abort()));
  await mainAction(page).click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await mainAction(page).click();

  await expect(composer(page)).toBeVisible();
  expect((await ann.api('GET /threads')).threads).toHaveLength(1);
});
