import { PAID_FEATURES } from '@parlark/rules/pro';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { Loaded } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { PairedWatches } from '../../components/watch/PairedWatches';
import { PairingHelp } from '../../components/watch/PairingHelp';
import { WatchHero } from '../../components/watch/WatchHero';
import { useIsPro } from '../../hooks/useMe';
import { useServer } from '../../hooks/useServer';
import { go } from '../../navigation/go';

export function WatchScreen(): ReactNode {
  const isPro = useIsPro();
  const listed = useServer('GET /me/devices', {}, { keep: true });

  return (
    <Page header={<PageHeader title="Watch" />}>
      <WatchHero />
      <Loaded from={listed}>
        {({ devices }) => {
          const watches = devices.filter(({ isWatch }) => isWatch);
          return (
            <>
              {watches.length > 0 && <PairedWatches watches={watches} />}
              <PairingHelp hasWatch={watches.length > 0} />
            </>
          );
        }}
      </Loaded>
      <Section title={PAID_FEATURES.watchPlay.title}>
        <Panel flush>
          <MenuRow icon="pencil" title="Strokes and putts" detail="Two taps for a par" />
          <MenuRow icon="map-marker-plus" title="Mark every shot" detail="Tap Shot over the ball, then the club" />
          <MenuRow icon="golf" title="Leave the phone behind" detail="Start and finish on the watch, signal or not" />
        </Panel>
        {!isPro && (
          <ActionButton
            kind="outlined"
            icon="lock-outline"
            label="Unlock with Parlark Pro"
            onPress={() => go.to('Upgrade', { feature: 'watchPlay' })}
          />
        )}
      </Section>
    </Page>
  );
}
