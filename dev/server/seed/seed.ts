import { hash } from '@node-rs/argon2';
import { users, type UserRow } from '@parlark/server/account/tables';
import { openDatabase, type Database } from '@parlark/server/database/connect';
import { friendships } from '@parlark/server/friends/tables';
import { createLog } from '@parlark/server/log';
import { insertRound } from '@parlark/server/rounds/save';
import { subscriptions } from '@parlark/server/subscriptions/tables';
import { randomLcg } from 'd3-random';
import { TEST_LOGINS, TEST_PASSWORD } from '../../common/testLogins';
import { seedCourses, type DemoCourses } from './demoCourses';
import { seedGreens } from './demoGreens';
import { seasonOf } from './season';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function seedLogins(db: Database, courses: DemoCourses): Promise<void> {
  const passwordHash = await hash(TEST_PASSWORD);
  async function addLogin(
    login: keyof typeof TEST_LOGINS,
    profile: Partial<UserRow> & { displayName: string },
  ): Promise<UserRow | undefined> {
    const { email } = TEST_LOGINS[login];
    const values = { email, passwordHash, emailConfirmed: true, ...profile };
    return (await db.insert(users).values(values).onConflictDoNothing().returning())[0];
  }

  const homeCourseId = courses.heronPoint.course.id;
  const renewsAt = new Date(Date.now() + YEAR_MS).toISOString();
  await addLogin('new', { displayName: 'Alex', gender: 'male' });
  const free = await addLogin('free', { displayName: 'Robin', gender: 'female', homeCourseId });
  const pro = await addLogin('pro', {
    displayName: 'Sam',
    gender: 'male',
    homeCourseId,
    isPro: true,
    proExpiresAt: renewsAt,
  });
  if (!free || !pro) return;

  await db.insert(friendships).values({ a: free.id, b: pro.id, status: 'accepted' });
  await db.insert(subscriptions).values({
    store: 'apple',
    providerRef: 'test-seed',
    userId: pro.id,
    status: 'active',
    renewsAt,
    isReplaced: false,
    checkedAt: new Date().toISOString(),
  });

  const random = randomLcg(0.72);
  const freeGolfer = { user: free, handicap: 19 };
  const proGolfer = { user: pro, handicap: 11 };
  const rounds = [
    ...seasonOf(freeGolfer, proGolfer, courses, random),
    ...seasonOf(proGolfer, freeGolfer, courses, random),
  ];
  for (const record of rounds) await insertRound(db, record);
}

/** Adds the demo courses and test logins, unless they are there already. */
export async function seed(databaseUrl: string): Promise<void> {
  const { db, pool } = await openDatabase(databaseUrl, createLog('warn'));
  const courses = await seedCourses(db);
  await seedGreens(db, courses);
  await db.transaction((tx) => seedLogins(tx, courses));
  await pool.end();
}
