import type { HistoryRequest, PlaceChoice } from '@parlark/contract/history';
import type { RouteReply } from '@parlark/contract/routes';
import { countOf } from '@parlark/rules/format';
import { useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { askToDiscard, messageOf, notify } from '../../components/common/feedback';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount, useServices } from '../../contexts/appContexts';
import { go } from '../../navigation/go';
import { isFinalRefusal } from '../../services/api/errors';
import { bytesOf } from '../../services/files/bytesOf';
import { golfFilesIn, type GolfFile } from '../../services/history/golfFiles';
import { useAction } from '../useAction';
import { useConfirmLeaving } from '../useConfirmLeaving';

type Answers = Pick<HistoryRequest, 'dateOrder' | 'player' | 'choices'>;

const SLOW = { timeoutMs: 180_000 };

const CHOICES_WILL_BE_LOST = 'The courses and ratings you entered will be lost.';

function describeImport({ added, rerated }: RouteReply<'POST /history/import'>): string {
  if (added > 0) return `${countOf(added, 'round')} brought in.`;
  return rerated > 0 ? `${countOf(rerated, 'round')} given a rating.` : 'Those rounds are already in.';
}

export interface HistoryImport {
  pick: () => void;
  /** Why the chosen file cannot be used. */
  problem: string | null;
  /** Null until a usable file is chosen. */
  preview: Loadable<RouteReply<'POST /history/preview'>> | null;
  answer: (answers: Partial<Answers>) => void;
  choose: (choice: PlaceChoice) => void;
  save: () => void;
  isBusy: boolean;
}

export function useHistoryImport(): HistoryImport {
  const account = useAccount();
  const { newId } = useServices();
  const [picked, setPicked] = useState<{ id: string; files: GolfFile[] } | null>(null);
  const [answers, setAnswers] = useState<Answers>({ choices: [] });
  const markSaved = useConfirmLeaving(answers.choices.length > 0, CHOICES_WILL_BE_LOST);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const body = { files: picked?.files ?? [], timeZone, ...answers };

  const preview = useQuery({
    queryKey: ['history preview', picked?.id, answers],
    queryFn: () => account.api('POST /history/preview', { body }, SLOW),
    enabled: picked !== null,
    placeholderData: (previous, query) => (query?.queryKey[1] === picked?.id ? previous : undefined),
    gcTime: 0,
  });

  const pick = useAction(
    async () => {
      if (answers.choices.length > 0 && !(await askToDiscard('Choose another file?', CHOICES_WILL_BE_LOST))) return;
      const { assets } = await getDocumentAsync({ multiple: true, base64: false });
      if (!assets) return;
      setAnswers({ choices: [] });
      const files = await golfFilesIn(assets.map((asset) => ({ ...asset, read: () => bytesOf(asset.uri) })));
      setPicked({ id: newId(), files });
    },
    { onError: () => setPicked(null) },
  );

  const save = useAction(async () => {
    const reply = await account.api('POST /history/import', { body }, SLOW);
    await account.sync();
    notify(describeImport(reply));
  });

  function openHandicap(): void {
    markSaved();
    go.fromHome('Handicap');
  }

  const refusal = pick.error ?? (isFinalRefusal(preview.error) ? preview.error : null);
  return {
    pick: pick.mutate,
    problem: refusal && messageOf(refusal),
    preview: picked && !refusal ? preview : null,
    answer: (more) => setAnswers({ ...answers, ...more }),
    choose: (choice) =>
      setAnswers({ ...answers, choices: [...answers.choices.filter(({ key }) => key !== choice.key), choice] }),
    // A callback given to `mutate` does not run once the screen has been left.
    save: () => save.mutate(undefined, { onSuccess: openHandicap }),
    isBusy: save.isPending,
  };
}
