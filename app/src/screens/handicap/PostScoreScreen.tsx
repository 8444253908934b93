import { countOf } from '@parlark/rules/format';
import { PLATFORMS } from '@parlark/rules/official/platforms';
import { ratingFor } from '@parlark/rules/round/layout';
import { useState, type ReactNode } from 'react';
import { Choice } from '../../components/common/Choice';
import { askToConfirm, askToDiscard, notify } from '../../components/common/feedback';
import { Field } from '../../components/common/Field';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Tag } from '../../components/common/Tag';
import { useMainAction } from '../../components/footer/mainAction';
import { HoleByHole } from '../../components/pastRound/HoleByHole';
import { PastRoundFields } from '../../components/pastRound/PastRoundFields';
import { ScorePreview } from '../../components/pastRound/ScorePreview';
import { useAccount } from '../../contexts/appContexts';
import { useActiveLink } from '../../hooks/handicap/useOfficialLink';
import { usePastRoundDraft } from '../../hooks/pastRound/usePastRoundDraft';
import { useSavePastRound, type PastOuting } from '../../hooks/pastRound/useSavePastRound';
import { useScoreEntry, type ScoreEntry } from '../../hooks/pastRound/useScoreEntry';
import { useAction } from '../../hooks/useAction';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import { useIsPro } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { postingWrite } from '../../services/rounds/roundWrites';

const MODES = [
  { value: 'total', label: 'Total' },
  { value: 'holes', label: 'Hole by hole' },
] as const;

function UnratedNotice({ outing: { course, teeId, tee, holes } }: { outing: PastOuting }): ReactNode {
  if (tee.rating !== null || ratingFor(tee, holes)) return null;
  return (
    <Panel flush tone="notice">
      <MenuRow
        icon="alert-circle-outline"
        title="This tee is unrated"
        detail="Type its rating and slope from the card, or the round counts only in your stats."
        onPress={() => go.to('TeeEditor', { courseId: course.id, teeId: teeId ?? undefined })}
      />
    </Panel>
  );
}

function Score({ entry, showsProblem }: { entry: ScoreEntry; showsProblem: boolean }): ReactNode {
  return (
    <Section title="Your score">
      <Choice label="Enter as" options={MODES} value={entry.mode} onChange={entry.setMode} />
      {entry.mode === 'total' ? (
        <Field
          label="Adjusted gross score"
          value={entry.total}
          onChangeText={entry.setTotal}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={3}
          hint="Count no hole above net double bogey, or above par&nbsp;+&nbsp;5 if you have no handicap yet."
          error={(showsProblem && entry.problem) || undefined}
        />
      ) : (
        entry.card && <HoleByHole card={entry.card} onChange={entry.changeHole} />
      )}
    </Section>
  );
}

function confirmGaps(blanks: number): Promise<boolean> {
  return askToConfirm({
    title: `Post with ${countOf(blanks, 'hole')} blank?`,
    message: 'A blank hole is one that you did not play. If you picked up, enter X.',
    confirmLabel: 'Post',
    cancelLabel: 'Keep editing',
  });
}

export function PostScoreScreen({ courseId }: { courseId?: string }): ReactNode {
  const { rounds } = useAccount();
  const isPro = useIsPro();
  const draft = usePastRoundDraft(courseId);
  const entry = useScoreEntry(draft.outing);
  const savePastRound = useSavePastRound();
  const markSaved = useConfirmLeaving(entry.isStarted, 'The score you entered will be lost.');
  const [wantsOfficial, setWantsOfficial] = useState(true);
  const link = useActiveLink();
  const platform = link && PLATFORMS[link.system];
  const canPost = !platform || platform.takesTotals || entry.mode === 'holes';

  const post = useAction(async () => {
    const { round, card } = entry;
    if (!draft.outing) return notify('Choose the course and tee first.');
    if (entry.problem) return notify(entry.problem);
    if (draft.dateProblem || !round || !card) return;
    const blanks = card.holes.length - card.totals.holesPlayed;
    if (blanks > 0 && !(await confirmGaps(blanks))) return;
    const roundId = await savePastRound(round);
    if (canPost && wantsOfficial) await rounds.change(postingWrite({ id: roundId, courseName: round.course.name }));
    markSaved();
    go.replace('RoundSummary', { roundId });
  });
  useMainAction({ label: 'Post', icon: 'cloud-upload-outline', onPress: () => post.isPending || post.mutate() });

  /** A started score must not stay behind the photo screen, where its guard would stop a saved card from moving on. */
  async function openPhoto(): Promise<void> {
    if (entry.isStarted && !(await askToDiscard('Use a photo instead?', 'The score you entered will be lost.'))) return;
    const params = { courseId: draft.courseId ?? undefined };
    draft.handOff();
    if (!entry.isStarted) return go.to('ScorecardPhoto', params);
    markSaved();
    go.replace('ScorecardPhoto', params);
  }

  return (
    <Page header={<PageHeader title="Post score" />}>
      <PastRoundFields draft={draft} />
      {draft.outing && <UnratedNotice outing={draft.outing} />}
      {draft.outing && <Score entry={entry} showsProblem={!post.isIdle} />}
      {entry.card && !entry.problem && !draft.dateProblem && !post.isPending && <ScorePreview card={entry.card} />}
      <Panel flush>
        {platform && canPost && (
          <SwitchRow title={`Send to ${platform.name}`} value={wantsOfficial} onChange={setWantsOfficial} />
        )}
        {platform && !canPost && (
          <MenuRow
            icon="information-outline"
            title={`Not sent to ${platform.name}`}
            detail="It takes only hole-by-hole scores. A total still counts in your estimate."
          />
        )}
        <MenuRow
          icon="camera"
          title="Scorecard photo"
          detail="Have a paper card read for you"
          end={isPro ? undefined : <Tag label="Pro" icon="lock" />}
          onPress={() => void openPhoto()}
        />
      </Panel>
    </Page>
  );
}
