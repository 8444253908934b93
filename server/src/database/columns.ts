import { toTenths } from '@parlark/rules/numbers';
import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (text: string) => Date;

/** A moment, read and written as the ISO time that the wire and the rules use. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => parseTimestamp(value).toISOString(),
});

/** A handicap, stored as whole tenths. */
export const tenths = customType<{ data: number; driverData: number }>({
  dataType: () => 'smallint',
  toDriver: toTenths,
  fromDriver: (value) => value / 10,
});
