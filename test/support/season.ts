import { randomUUID } from 'node:crypto';
import { addDays } from '@parlark/rules/calendar';
import { teeForCard, usualGroundHoles } from '@parlark/rules/round/layout';
import { insertRound } from '@parlark/server/rounds/save';
import { randomLcg } from 'd3-random';
import { playOut } from '../../dev/server/seed/simulatedGolf';
import { withTrackedShots } from '../../dev/server/seed/trackedShots';

/** A round a week of simulated golf off 12, the same on every run, with its shots tracked for a Pro golfer. */
export async function playSeason(server, course, golfer, count) {
  const random = randomLcg(0.7);
  const [tee] = course.tees;
  for (let week = 0; week < count; week++) {
    const date = addDays('2026-06-01', -7 * week);
    const player = {
      id: randomUUID(),
      userId: golfer.id,
      name: 'Sam',
      handicapIndex: 12,
      tee: teeForCard(tee, usualGroundHoles(18)),
    };
    const outing = { id: randomUUID(), courseId: course.course.id, courseName: course.course.name, teeId: tee.id };
    const record = playOut(
      { ...outing, date, startedAt: `${date}T15:00:00.000Z`, source: 'live', players: [player] },
      golfer.id,
      random,
    );
    await insertRound(server.db, golfer.user.isPro ? withTrackedShots(record, golfer.id, course, random) : record);
  }
}
