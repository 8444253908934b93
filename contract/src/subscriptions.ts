import type { RouteTable } from './route';

export const subscriptionRoutes = {} satisfies RouteTable;
