import type { RouteTable } from './route';

export const correctionRoutes = {} satisfies RouteTable;
