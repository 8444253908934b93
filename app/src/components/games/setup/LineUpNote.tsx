import { lineUpLines } from '@parlark/rules/games/describe';
import { problemWith } from '@parlark/rules/games/setup';
import type { GameTerms } from '@parlark/rules/games/types';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { AppText } from '../../common/AppText';

/** Who plays and who gets strokes, or else why the game cannot be played. */
export function LineUpNote({ record, game }: { record: RoundRecord; game: GameTerms }): ReactNode {
  const problem = problemWith(record, game);
  const text = problem ?? lineUpLines(record, game).join('\n');
  if (!text) return null;
  return (
    <AppText type="detail" tone={problem ? 'error' : 'onSurfaceVariant'}>
      {text}
    </AppText>
  );
}
