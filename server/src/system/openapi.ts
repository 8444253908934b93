import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorReply } from '@parlark/contract/common';
import type { RouteSpec } from '@parlark/contract/route';
import { routes } from '@parlark/contract/routes';
import type { z } from 'zod';

function json(schema: z.ZodType): { content: { 'application/json': { schema: z.ZodType } } } {
  return { content: { 'application/json': { schema } } };
}

function notesOn({ paid, rate, access }: RouteSpec): string {
  return [
    paid && 'Needs Parlark Pro.',
    rate && `At most ${rate.requests} requests in ${rate.seconds} seconds.`,
    access === 'play' && "A watch's token may call this.",
  ]
    .filter(Boolean)
    .join(' ');
}

function describeRoute([name, spec]: [string, RouteSpec]): RouteConfig {
  const [method, path] = name.split(' ') as [string, string];
  const bytes = { content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } } } as const;
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary: spec.summary,
    description: notesOn(spec),
    security: spec.access === 'public' ? [] : [{ bearer: [] }],
    request: { params: spec.params, query: spec.query, body: spec.upload ? bytes : spec.body && json(spec.body) },
    responses: {
      200: { description: 'Done', ...json(spec.reply) },
      default: { description: 'Refused or failed', ...json(errorReply) },
    },
  };
}

export function buildOpenApi(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries<RouteSpec>(routes).map((entry) => ({ type: 'route' as const, route: describeRoute(entry) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Parlark', version: '1' } });
}
