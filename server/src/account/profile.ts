import type { User } from '@parlark/rules/golfer';
import { hasPro } from '@parlark/rules/pro';
import type { UserRow } from './tables';

/** A golfer's own view of their row. `isPro` turns false at expiry without waiting for any job. */
export function profileOf(row: UserRow): User {
  const { id, email, emailConfirmed, displayName, homeCourseId, gender, units, handedness, proExpiresAt, createdAt } =
    row;
  const isPro = hasPro(row, Date.now());
  return {
    id,
    email,
    emailConfirmed,
    displayName,
    homeCourseId,
    gender,
    units,
    handedness,
    isPro,
    proExpiresAt,
    createdAt,
    bag: row.bag,
    clubAdvice: row.clubAdvice,
  };
}
