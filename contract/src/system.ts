import { z } from 'zod';
import { done } from './common';
import type { RouteTable } from './route';

export const systemRoutes = {
  'GET /health': { summary: 'Answers once the server can reach its database', access: 'public', reply: done },
  'GET /openapi.json': { summary: 'This document', access: 'public', reply: z.object({ openapi: z.string() }) },
} satisfies RouteTable;
