import type { RouteTable } from './route';

export const greenRoutes = {} satisfies RouteTable;
