import { STORE_TITLES, type PaidFeature, type StoreName } from '@parlark/rules/pro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LegalLinks } from '../../components/account/LegalLinks';
import { ActionButton } from '../../components/common/ActionButton';
import { openLink } from '../../components/common/openLink';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Checkout, RestoreButton } from '../../components/pro/Checkout';
import { ProFeatures } from '../../components/pro/ProFeatures';
import { ProHero } from '../../components/pro/ProHero';
import { useServices } from '../../contexts/appContexts';
import { useIsPro } from '../../hooks/useMe';
import { useServer } from '../../hooks/useServer';

const MANAGE_AT: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function UpgradeScreen({ feature }: { feature?: PaidFeature }): ReactNode {
  const [{ billing }, isPro] = [useServices(), useIsPro()];
  const subscription = useServer('GET /subscription', {}, { keep: true }).data?.subscription;
  const offer = useQuery({ queryKey: ['store offer'], queryFn: () => billing.offer(), enabled: !isPro });
  return (
    <Page header={<PageHeader title="Parlark Pro" />}>
      <ProHero subscription={subscription} offer={offer.data} />
      {!isPro && <Checkout offer={offer} />}
      {subscription && (
        <ActionButton
          kind="tonal"
          icon="open-in-new"
          label={`Manage in ${STORE_TITLES[subscription.store]}`}
          onPress={() => openLink(MANAGE_AT[subscription.store])}
        />
      )}
      <ProFeatures first={feature} />
      <RestoreButton />
      <LegalLinks />
    </Page>
  );
}
