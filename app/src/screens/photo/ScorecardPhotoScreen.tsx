import { useState, type ReactNode } from 'react';
import { MarkScores } from '../../components/photo/MarkScores';
import { PhotoPage } from '../../components/photo/PhotoPage';
import { ReadCard } from '../../components/photo/ReadCard';
import { TakePhoto } from '../../components/photo/TakePhoto';
import { Unread } from '../../components/photo/Unread';
import { ProOnly } from '../../components/pro/ProOnly';
import { useCardReading } from '../../hooks/pastRound/useCardReading';
import { usePastRoundDraft } from '../../hooks/pastRound/usePastRoundDraft';
import { go } from '../../navigation/go';

export function ScorecardPhotoScreen({ courseId }: { courseId?: string }): ReactNode {
  const draft = usePastRoundDraft(courseId);
  const { variables: request, data: reading, error, mutate: read, reset } = useCardReading();
  const [isMarking, setIsMarking] = useState(false);
  const enterByHand = (): void => go.backTo('PostScore', { courseId: draft.courseId ?? undefined });

  if (!request) {
    return (
      <PhotoPage>
        <ProOnly feature="scorecardPhoto">
          <TakePhoto draft={draft} onTaken={(photo, outing) => read({ photo, outing })} onEnterByHand={enterByHand} />
        </ProOnly>
      </PhotoPage>
    );
  }

  const { photo } = request;
  const outing = draft.outing ?? request.outing;
  if (isMarking) {
    return (
      <MarkScores
        photo={photo}
        holes={outing.holes}
        onCancel={() => setIsMarking(false)}
        onMarked={(corners) => {
          read({ photo, outing, corners });
          setIsMarking(false);
        }}
      />
    );
  }

  const startAgain = { onRetake: reset, onMark: () => setIsMarking(true) };
  return reading ? (
    <ReadCard reading={reading} draft={draft} outing={outing} {...startAgain} />
  ) : (
    <Unread photo={photo} error={error} onRetry={() => read(request)} onEnterByHand={enterByHand} {...startAgain} />
  );
}
