import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { PastRoundDraft } from '../../hooks/pastRound/usePastRoundDraft';
import type { PastOuting } from '../../hooks/pastRound/useSavePastRound';
import { useAction } from '../../hooks/useAction';
import { getCardPhoto, type CardPhoto, type PhotoSource } from '../../services/photo/cardPhoto';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { reportFailure } from '../common/feedback';
import { HeroPanel } from '../common/HeroPanel';
import { Panel } from '../common/Panel';
import { useMainAction } from '../footer/mainAction';
import { PastRoundFields } from '../pastRound/PastRoundFields';
import { FramedCard } from './FramedCard';

interface Props {
  draft: PastRoundDraft;
  onTaken: (photo: CardPhoto, outing: PastOuting) => void;
  onEnterByHand: () => void;
}

export function TakePhoto({ draft, onTaken, onEnterByHand }: Props): ReactNode {
  const take = useAction(async (source: PhotoSource) => {
    if (!draft.outing) throw new Error('Choose the course and tee first.');
    const photo = await getCardPhoto(source);
    if (photo && photo !== 'denied') onTaken(photo, draft.outing);
    return photo;
  });
  useMainAction({ label: 'Take photo', icon: 'camera', onPress: () => take.mutate('camera') });

  return (
    <>
      {take.data === 'denied' ? (
        <Panel tone="notice">
          <AppText type="title" tone="onNotice" role="alert">
            Parlark may not use the camera
          </AppText>
          <AppText type="detail" tone="onNotice">
            Type your scores instead, or allow the camera in your phone’s settings.
          </AppText>
          <ActionButton label="Enter scores by hand" onPress={onEnterByHand} />
          <ActionButton
            kind="quiet"
            label="Open settings"
            onPress={() => void Linking.openSettings().catch(reportFailure)}
          />
        </Panel>
      ) : (
        <HeroPanel>
          <FramedCard />
          <AppText type="section" tone="onHeader" align="center" style={{ marginTop: SPACE.md }}>
            Post it from the paper
          </AppText>
          <AppText type="detail" tone="onHeaderAccent" align="center">
            Open the card flat and fill the frame, with the hole numbers showing. The photo is not kept.
          </AppText>
        </HeroPanel>
      )}
      <PastRoundFields draft={draft} />
      <ActionButton
        kind="outlined"
        icon="image-outline"
        label="Choose from your photos"
        onPress={() => take.mutate('library')}
      />
    </>
  );
}
