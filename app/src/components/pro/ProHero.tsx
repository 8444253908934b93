import type { Subscription } from '@parlark/contract/subscriptions';
import type { SubscriptionStatus } from '@parlark/rules/pro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsPro, useMe } from '../../hooks/useMe';
import type { Offer } from '../../services/billing/types';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Logo } from '../common/Logo';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';

const STANDINGS: Record<SubscriptionStatus, { label: string; until: string }> = {
  trial: { label: 'Trial', until: 'Your free trial runs until' },
  active: { label: 'Active', until: 'Renews on' },
  cancelled: { label: 'Cancelled', until: 'It won’t renew. You keep Pro until' },
  expired: { label: 'Expired', until: 'All you made with Pro is still here. It ended on' },
};

/** Works from the profile alone when the subscription cannot be read, since Pro is known offline. */
export function ProHero({
  subscription,
  offer,
}: {
  subscription?: Subscription | null;
  offer?: Offer | null;
}): ReactNode {
  const [isPro, { proExpiresAt }] = [useIsPro(), useMe()];
  const running = subscription && subscription.status !== 'expired' ? subscription.status : 'active';
  const standing = (subscription ?? proExpiresAt) ? STANDINGS[isPro ? running : 'expired'] : null;
  const day =
    proExpiresAt &&
    new Date(proExpiresAt).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' });
  return (
    <HeroPanel>
      <Row gap={SPACE.md}>
        <Fill style={styles.words}>
          {standing && <Tag kind={isPro ? 'leader' : 'notice'} label={standing.label} />}
          <AppText type="pageTitle" tone="onHeader">
            {isPro ? 'You have Pro' : 'Know your game'}
          </AppText>
          {standing && day ? (
            <AppText type="detail" tone="onHeaderAccent">
              {standing.until} {day}.
            </AppText>
          ) : null}
          {!isPro && offer && (
            <AppText tone="onHeaderAccent">
              <AppText type="figureLarge" tone="gold">
                {offer.price}
              </AppText>{' '}
              a year{offer.freeTrial ? `, after ${offer.freeTrial} free` : ''}
            </AppText>
          )}
        </Fill>
        <Logo size={72} />
      </Row>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  words: { gap: SPACE.sm, alignItems: 'flex-start' },
});
