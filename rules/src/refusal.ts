export type RefusalKind = 'invalid' | 'forbidden' | 'not_found' | 'conflict' | 'pro_required';

/** Messages for a golfer, keyed by the path of the field they belong beside, such as `players.1.name`. */
export type FieldProblems = Record<string, string>;

/** The rules say no. The message is written for the golfer. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    message: string,
    readonly fields?: FieldProblems,
  ) {
    super(message);
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { [field]: message });
}
