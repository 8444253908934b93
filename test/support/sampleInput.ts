import { z } from 'zod';

const BY_FORMAT = { date: '2026-06-01', 'date-time': '2026-06-01T09:00:00.000Z', email: 'someone@parlark.test' };

function sampleOf(shape, name, choices) {
  const given = choices.valueFor(name, shape);
  const [first] = shape.anyOf ?? shape.oneOf ?? [];
  if (first) return sampleOf(first, name, choices);
  if (given !== undefined) return given;
  if (shape.allOf) return Object.assign({}, ...shape.allOf.map((part) => sampleOf(part, name, choices)));
  if ('const' in shape || shape.enum) return shape.const ?? shape.enum[0];

  switch ([shape.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(shape.properties ?? {}).filter(
        ([key]) => shape.required?.includes(key) || choices.optional.test(key),
      );
      return Object.fromEntries(fields.map(([key, field]) => [key, sampleOf(field, key, choices)]));
    }
    case 'array':
      return (shape.prefixItems ?? Array(shape.minItems || 1).fill(shape.items)).map((item) =>
        sampleOf(item, name, choices),
      );
    case 'string':
      return BY_FORMAT[shape.format] ?? 'a'.repeat(shape.minLength || 1);
    case 'integer':
    case 'number':
      return Math.max(1, shape.minimum ?? 1);
    default:
      return true;
  }
}

/**
 * A small request of a route's shape. `valueFor(field, shape)` may choose any field's value, and must choose ids.
 * `optional` matches the optional fields to include.
 */
export function sampleInput(spec, valueFor, optional = /Ids?$/) {
  const parts = ['params', 'query', 'body']
    .filter((part) => spec[part])
    .map((part) => {
      const shape = z.toJSONSchema(spec[part], { io: 'input', unrepresentable: 'any' });
      return [part, sampleOf(shape, part, { valueFor, optional })];
    });
  return Object.fromEntries(parts);
}
