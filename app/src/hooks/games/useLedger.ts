import type { RouteReply } from '@parlark/contract/routes';
import { withMarks, type LedgerEntry, type PaidMark } from '@parlark/rules/games/ledger';
import { LIMITS } from '@parlark/rules/limits';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount } from '../../contexts/appContexts';
import { useServer } from '../useServer';

export interface Ledger extends Loadable<LedgerEntry[]> {
  /** `name` is whom the marks settle with. */
  mark: (name: string, marks: PaidMark[]) => Promise<void>;
}

const LEDGER = { queryKey: ['GET /ledger'] };

/** The server's last ledger, with marks that are still in the outbox laid over it. */
export function useLedger(): Ledger {
  const { outbox, queries, rounds } = useAccount();
  const { data, error, refetch } = useServer('GET /ledger', {}, { keep: true });
  const writes = useStore(outbox.queue, (state) => state.writes);

  useEffect(() => {
    const refresh = (): void => void queries.client.invalidateQueries(LEDGER);
    const stops = [
      outbox.onSent((sent) => {
        if (sent.route !== 'PUT /ledger/paid') return;
        // Without this the debt would show again between leaving the outbox and the next answer.
        queries.client.setQueriesData<RouteReply<'GET /ledger'>>(
          LEDGER,
          (ledger) => ledger && { entries: withMarks(ledger.entries, sent.input.body.marks) },
        );
        refresh();
      }),
      rounds.state.subscribe((state, before) => state.finished !== before.finished && refresh()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [outbox, queries, rounds]);

  const entries = useMemo(() => {
    const waiting = writes.flatMap((write) =>
      write.route === 'PUT /ledger/paid' && !write.refusal ? write.input.body.marks : [],
    );
    return data && withMarks(data.entries, waiting);
  }, [data, writes]);

  async function mark(name: string, marks: PaidMark[]): Promise<void> {
    for (const rest = [...marks]; rest.length > 0;) {
      const body = { marks: rest.splice(0, LIMITS.paidMarksPerRequest.max) };
      await outbox.add({ route: 'PUT /ledger/paid', input: { body }, label: `Settling up with ${name}` });
    }
  }

  return { data: entries, error, refetch, mark };
}
