import { randomUUID } from 'node:crypto';
import { reviewReports } from '@parlark/server/chat/reports';
import { friendships } from '@parlark/server/friends/tables';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PARS } from '../support/golf';
import { addCourse, playRound, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';
import { addGolfers, befriend, openChat, say } from '../support/together';

let server, ann, bo, cy;

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void ([ann, bo, cy] = await addGolfers(server, 'Ann', 'Bo', 'Cy')));
afterAll(() => server.close());

const at = ({ id }) => ({ params: { id } });
const contactsOf = async (golfer) =>
  (await golfer.api('GET /friends')).golfers.map(({ name, relation }) => `${name} ${relation}`);
const search = async (golfer, q) => (await golfer.api('GET /golfers', { query: { q } })).golfers;
const threadsOf = async (golfer) => (await golfer.api('GET /threads')).threads;
const pageOf = (golfer, thread, before) =>
  golfer.api('GET /threads/:id/messages', { ...at(thread), query: { before } });
const textsIn = async (golfer, thread) => (await pageOf(golfer, thread)).messages.map(({ text }) => text);

describe('friends', () => {
  test('search goes by name, whatever its case or accents, and never by address', async () => {
    const zoe = await server.addGolfer({ displayName: 'Zoë Núñez', email: 'hidden@parlark.test' });
    await zoe.api('PUT /me', { body: { homeCourseId: (await addCourse(zoe)).course.id } });
    expect(await search(ann, 'nunez ZOE')).toEqual([
      { id: zoe.id, name: 'Zoë Núñez', homeCourse: 'Test Links', relation: 'none' },
    ]);
    expect([await search(ann, 'nu'), await search(ann, 'ez')]).toMatchObject([[{ id: zoe.id }], []]);
    for (const q of ['hidden', 'hidden@parlark.test', '%%', '.*', '((', '__', "' or 1=1 --"])
      expect(await search(ann, q)).toEqual([]);
  });

  test('a request is accepted or declined by the other side only, and two requests make friends', async () => {
    await ann.api('POST /friends/:id/request', at(bo));
    await expect(ann.api('POST /friends/:id/accept', at(bo))).rejects.toMatchObject({ status: 404 });
    expect([await contactsOf(ann), await contactsOf(bo)]).toEqual([['Bo outgoing'], ['Ann incoming']]);
    await bo.api('DELETE /friends/:id', at(ann));
    await Promise.all([ann.api('POST /friends/:id/request', at(cy)), cy.api('POST /friends/:id/request', at(ann))]);
    expect(await contactsOf(ann)).toEqual(['Cy friend']);
    await expect(ann.api('POST /friends/:id/request', at(ann))).rejects.toMatchObject({ status: 404 });
  });

  test('only a friend sees an estimate, and sees it move', async () => {
    const course = await addCourse(bo);
    for (const adjustedGross of [90, 85, 80]) await startRoundOn(course, bo, { adjustedGross, source: 'manual' });
    const indexOnCard = async () =>
      (await startRoundOn(await addCourse(ann), ann, { others: [{ userId: bo.id }] })).players[1].handicapIndex;
    await ann.api('POST /friends/:id/request', at(bo));
    expect((await ann.api('GET /golfers/:id', at(bo))).comparison).toBeNull();
    expect([(await ann.api('GET /friends')).golfers[0].estimate, await indexOnCard()]).toEqual([null, null]);

    await bo.api('POST /friends/:id/accept', at(ann));
    expect((await ann.api('GET /golfers/:id', at(bo))).comparison).toMatchObject({
      own: { estimate: null },
      theirs: { estimate: 6 },
    });
    expect([(await ann.api('GET /friends')).golfers[0].estimate, await indexOnCard()]).toEqual([6, 6]);
    await startRoundOn(course, bo, { adjustedGross: 95, source: 'manual' });
    expect((await ann.api('GET /friends')).golfers[0].estimate).toBe(7);
  });

  test('a blocked golfer cannot find, ask, message or invite the blocker, or learn of it from an export', async () => {
    const quinn = await server.addGolfer({ displayName: 'Quinn' });
    await befriend(quinn, bo, cy);
    const [direct, group] = [await openChat(quinn, [bo]), await openChat(quinn, [bo, cy], 'Saturday')];
    await quinn.api('PUT /blocks/:id', at(bo));

    expect([await search(bo, 'Quinn'), await contactsOf(bo), await contactsOf(quinn)]).toEqual([
      [],
      [],
      ['Bo blocked', 'Cy friend'],
    ]);
    await expect(bo.api('POST /friends/:id/request', at(quinn))).rejects.toMatchObject({ status: 404 });
    await expect(say(bo, direct, 'Hello?')).rejects.toMatchObject({ status: 404 });
    await expect(startRoundOn(await addCourse(bo), bo, { others: [{ userId: quinn.id }] })).rejects.toThrow(
      'cannot be found',
    );
    await say(bo, group, 'Hello?');
    expect([await textsIn(quinn, group), await textsIn(cy, group)]).toEqual([[], ['Hello?']]);
    expect(await threadsOf(quinn)).toMatchObject([{ unread: 0, latest: null }]);
    expect((await bo.api('GET /me/export')).records.friendships).toEqual([]);

    await quinn.api('DELETE /blocks/:id', at(bo));
    expect(await search(bo, 'Quinn')).toMatchObject([{ relation: 'none' }]);
  });
});

describe('chat', () => {
  beforeEach(() => befriend(ann, bo, cy));

  test('two friends have one chat, which counts unread messages and closes when they part', async () => {
    const thread = await openChat(ann, [bo]);
    expect(await openChat(bo, [ann])).toMatchObject({ id: thread.id, title: 'Ann', canSend: true });
    await expect(openChat(bo, [cy])).rejects.toThrow('only chat with friends');
    const first = await say(ann, thread, '<b>Ten</b> o’clock?');
    expect(await say(ann, thread, first.text, { id: first.id })).toEqual(first);
    await say(ann, thread, 'First tee');
    expect(await threadsOf(bo)).toMatchObject([{ title: 'Ann', unread: 2, latest: { text: 'First tee' } }]);
    await bo.api('PUT /threads/:id/read', { ...at(thread), body: { seq: first.seq } });
    expect([await threadsOf(ann), await threadsOf(bo)]).toMatchObject([[{ unread: 0 }], [{ unread: 1 }]]);

    await bo.api('POST /threads/:id/leave', at(thread));
    expect(await threadsOf(bo)).toEqual([]);
    await say(ann, thread, 'Still on?');
    expect(await textsIn(bo, thread)).toEqual(['Still on?', 'First tee', first.text]);
    await bo.api('DELETE /friends/:id', at(ann));
    await expect(say(ann, thread, 'Hello?')).rejects.toThrow('only message friends');
  });

  test('history comes in pages with nothing missed or doubled, and the 61st message in a minute is refused', async () => {
    const thread = await openChat(ann, [bo]);
    await Promise.all(Array.from({ length: 60 }, (_, count) => say(ann, thread, `${count}`)));
    await expect(say(ann, thread, 'One more')).rejects.toMatchObject({ status: 429 });
    const newest = await pageOf(bo, thread);
    await say(bo, thread, 'Meanwhile');
    const oldest = await pageOf(bo, thread, newest.before);
    expect([...newest.messages, ...oldest.messages].map(({ seq }) => seq)).toEqual(
      Array.from({ length: 60 }, (_, back) => 60 - back),
    );
    expect(oldest.before).toBeNull();
  });

  test('a member of a group sees only what was sent while they were in it', async () => {
    const group = await openChat(ann, [bo], 'Saturday');
    await say(ann, group, 'Before');
    await ann.api('POST /threads/:id/members', { ...at(group), body: { memberIds: [cy.id] } });
    await say(bo, group, 'After');
    expect(await textsIn(cy, group)).toEqual(['After']);
    await cy.api('POST /threads/:id/leave', at(group));
    await expect(textsIn(cy, group)).rejects.toMatchObject({ status: 404 });
  });

  test('a chat holds 50 members and a message 2,000 characters', async () => {
    const crowd = await addGolfers(server, ...Array(48).fill('Member'));
    await server.db.insert(friendships).values(crowd.map(({ id }) => ({ a: ann.id, b: id, status: 'accepted' })));
    await expect(openChat(ann, [...crowd, bo, cy], 'Society')).rejects.toThrow('at most 50 members');
    const group = await openChat(ann, [...crowd, bo], 'Society');
    await expect(ann.api('POST /threads/:id/members', { ...at(group), body: { memberIds: [cy.id] } })).rejects.toThrow(
      'at most 50 members',
    );
    expect((await say(ann, group, '\u0001'.repeat(2000))).text).toHaveLength(2000);
    await expect(say(ann, group, 'a'.repeat(2001))).rejects.toThrow('at most 2,000 characters');
    await expect(say(ann, group, '  ')).rejects.toThrow('Write a message');
  });

  test('a shared scorecard opens for the chat while its sender has the round', async () => {
    const thread = await openChat(ann, [bo]);
    const { round } = await playRound(await addCourse(ann), ann, [PARS]);
    await expect(say(bo, thread, '', { roundId: round.id })).rejects.toMatchObject({ status: 404 });
    const message = await say(ann, thread, '', { roundId: round.id });
    expect(message.scorecard).toMatchObject({ courseName: 'Test Links', totals: { gross: 72 } });
    const open = () =>
      bo.api('GET /threads/:id/messages/:messageId/scorecard', { params: { id: thread.id, messageId: message.id } });
    expect((await open()).players[0].holes.map(({ gross }) => gross)).toEqual(PARS);
    await ann.api('DELETE /rounds/:id', at(round));
    await expect(open()).rejects.toThrow('deleted');
  });

  test('the operator lists a report as plain text, and removes the message', async () => {
    const thread = await openChat(ann, [bo]);
    const { id } = await say(ann, thread, 'Rude\n\u001b[2J\u009b');
    await bo.api('POST /threads/:id/messages/:messageId/report', {
      params: { id: thread.id, messageId: id },
      body: { reason: 'Abuse' },
    });
    const listing = await reviewReports(server.db, []);
    expect(listing).toContain(String.raw`Text      "Rude\n\u001b[2J\u{9b}"`);
    expect(listing).toContain(`by "Bo" (${bo.id})`);
    await expect(reviewReports(server.db, ['remove', randomUUID()])).rejects.toThrow('No reported message');
    await reviewReports(server.db, ['remove', id]);
    expect([await textsIn(bo, thread), await reviewReports(server.db, [])]).toEqual([[], 'No message is reported.']);
  });
});
