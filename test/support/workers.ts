import { availableParallelism } from 'node:os';

/** Each worker runs a server or two, and more than four could use up PostgreSQL's default of 100 connections. */
export const WORKERS = Math.min(4, availableParallelism());
