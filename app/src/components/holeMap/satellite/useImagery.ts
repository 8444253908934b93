import { useQuery } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useCallback, useState } from 'react';
import { useAccount, useServices } from '../../../contexts/appContexts';
import { readMapStyle, saveMapStyle, type MapStyle } from '../../../services/storage/mapStyleStorage';
import { reportFailure } from '../../common/feedback';
import type { SatelliteProps } from './types';

export interface Imagery {
  /** Null while no tiles should be asked for. */
  source: Pick<SatelliteProps, 'apiKey' | 'onTilesLoaded' | 'onFailure'> | null;
  isShown: boolean;
  /** What the golfer can change to; null while the drawing is all there is. */
  other: MapStyle | null;
  change: (style: MapStyle) => void;
}

/** Satellite imagery shows only with a key, a signal and tiles that have arrived. Until then the drawing covers it. */
export function useImagery(): Imagery {
  const { mapsKey } = useServices();
  const { storage } = useAccount();
  const { data: style, refetch } = useQuery({ queryKey: ['map style'], queryFn: () => readMapStyle(storage) });
  const { isConnected, isInternetReachable } = useNetworkState();
  const [hasTiles, setHasTiles] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const onTilesLoaded = useCallback(() => setHasTiles(true), []);
  const onFailure = useCallback(() => setHasFailed(true), []);

  const isAvailable = mapsKey !== null && isConnected !== false && isInternetReachable !== false && !hasFailed;
  if (hasTiles && !isAvailable) setHasTiles(false);
  const isShown = hasTiles && style === 'satellite';

  return {
    source: isAvailable && (hasTiles || style === 'satellite') ? { apiKey: mapsKey, onTilesLoaded, onFailure } : null,
    isShown,
    other: isShown ? 'drawing' : isAvailable && style === 'drawing' ? 'satellite' : null,
    change: (next) => void saveMapStyle(storage, next).then(() => refetch(), reportFailure),
  };
}
