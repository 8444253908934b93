import type { RouteInput, RouteName, RouteReply } from '@parlark/contract/routes';

/** A request that is safe to send more than once. */
export type Write<Name extends RouteName = RouteName> = {
  [Route in Name]: {
    route: Route;
    input: RouteInput<Route>;
    /** What the golfer is shown should it be refused, such as "Ann's score on hole 4". */
    label: string;
    /** The round whose record this changes. */
    roundId?: string;
    /** The id of what this brings into being; if it is refused, writes that need that id wait. */
    creates?: string;
    needs?: string[];
  };
}[Name];

export type QueuedWrite<Name extends RouteName = RouteName> = Write<Name> & {
  /** Keys sort in the order the writes were made. */
  key: string;
  madeAt: string;
  /** Set once the server has refused it for good. */
  refusal?: { code: string; message: string };
};

export type SentWrite = { [Name in RouteName]: QueuedWrite<Name> & { reply: RouteReply<Name> } }[RouteName];

const ORDER_DIGITS = 15;

/** Later than every key in the queue, even when the clock has been put back. `tab` keeps two tabs' keys apart. */
export function nextKey(queue: readonly QueuedWrite[], now: number, tab: string): string {
  const last = Number(queue.at(-1)?.key.slice(0, ORDER_DIGITS) ?? 0);
  return `${String(Math.max(Math.round(now), last + 1)).padStart(ORDER_DIGITS, '0')}-${tab}`;
}

/** The writes that wait, directly or through others, on something that a refused write would have made. */
export function heldBack(queue: readonly QueuedWrite[], refused: readonly QueuedWrite[]): QueuedWrite[] {
  const missing = new Set(refused.flatMap(({ creates }) => creates ?? []));
  return queue.filter((write) => {
    const isHeld =
      !refused.includes(write) && [write.roundId ?? '', ...(write.needs ?? [])].some((id) => missing.has(id));
    if (isHeld && write.creates) missing.add(write.creates);
    return isHeld;
  });
}

/** Passes over refused writes, those whose route is over its rate, and those that depend on either. */
export function nextToSend(queue: readonly QueuedWrite[], overRate: ReadonlySet<RouteName>): QueuedWrite | undefined {
  const stuck = queue.filter(({ refusal, route }) => refusal || overRate.has(route));
  const passedOver = new Set([...stuck, ...heldBack(queue, stuck)]);
  return queue.find((write) => !passedOver.has(write));
}
