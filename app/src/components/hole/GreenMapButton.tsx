import type { GreenMap } from '@parlark/rules/greens/types';
import type { ReactNode } from 'react';
import { useIsPro } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { notify } from '../common/feedback';
import type { Loadable } from '../common/Loaded';
import { MapButton } from '../holeMap/MapButton';

interface Props {
  maps: Loadable<GreenMap[]>;
  /** This hole's, if it has one. */
  map: GreenMap | undefined;
  onOpen: () => void;
}

export function GreenMapButton({ maps, map, onOpen }: Props): ReactNode {
  const look = { icon: 'slope-uphill', label: 'Green map' } as const;
  if (!useIsPro()) return <MapButton {...look} isLocked onPress={() => go.to('Upgrade', { feature: 'greenMaps' })} />;
  if (maps.data && !map) return null;

  function open(): void {
    onOpen();
    if (map || !maps.error) return;
    notify('This course’s green maps aren’t on your phone yet. They need a signal to download.');
    void maps.refetch();
  }
  return <MapButton {...look} onPress={open} />;
}
