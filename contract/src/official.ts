import type { RouteTable } from './route';

export const officialRoutes = {} satisfies RouteTable;
