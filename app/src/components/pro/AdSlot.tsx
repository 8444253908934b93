import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useIsPro } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import type { Ad } from '../../services/ads/types';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { openLink } from '../common/openLink';
import { useHasOverlay } from '../common/Overlay';
import { Fill, Row } from '../common/Row';
import { Tap } from '../common/Tap';

const OWN_AD: Ad = {
  sponsor: 'Parlark Pro',
  headline: 'Know your greens, clubs and game',
  detail: 'Green maps, shot tracking, every side game and no ads.',
};

const HOUR_MS = 60 * 60 * 1000;

function AdCard(): ReactNode {
  const [{ ads }, { api }] = [useServices(), useAccount()];
  const backgroundColor = useColors().tile;
  // A sheet may be the score sheet. The card keeps its place, so that the page behind does not jump.
  const opacity = useHasOverlay() ? 0 : undefined;
  const [draw] = useState(Math.random);
  // With no signal there are no sponsors, and our own card stands in.
  const { data: booked = [], isPending } = useQuery({
    queryKey: ['ads'],
    queryFn: () => ads.list(api),
    staleTime: HOUR_MS,
  });
  if (isPending) return null;

  const { sponsor, headline, detail, url } = booked[Math.floor(draw * booked.length)] ?? OWN_AD;
  const open = (): void => (url ? openLink(url) : go.to('Upgrade'));
  return (
    <Tap role="link" testID="ad" onPress={open} style={[styles.card, { backgroundColor, opacity }]}>
      <Row gap={SPACE.md}>
        <Fill>
          <AppText type="caption" tone="onSurfaceVariant">
            Ad · {sponsor}
          </AppText>
          <AppText type="title">{headline}</AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            {detail}
          </AppText>
        </Fill>
        <Icon name={url ? 'open-in-new' : 'chevron-right'} tone="outline" />
      </Row>
    </Tap>
  );
}

/** For the foot of a page that is read at leisure. Pro golfers see nothing, and nothing is fetched for them. */
export function AdSlot(): ReactNode {
  return useIsPro() ? null : <AdCard />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
