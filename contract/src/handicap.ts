import type { RouteTable } from './route';

export const handicapRoutes = {} satisfies RouteTable;
