import type { RouteTable } from './route';

export const scorecardRoutes = {} satisfies RouteTable;
