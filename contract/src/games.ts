import type { RouteTable } from './route';

export const gameRoutes = {} satisfies RouteTable;
