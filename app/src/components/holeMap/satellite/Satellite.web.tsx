/// <reference types="google.maps" />
import { APIProvider, Map as GoogleMap, RenderingType, type MapEvent } from '@vis.gl/react-google-maps';
import { useEffect, type ReactNode } from 'react';
import type { SatelliteProps } from './types';

/** The provider loads the API again whenever this is a new array. */
const NO_LIBRARIES: string[] = [];

export function Satellite({ apiKey, centre, zoom, heading, onTilesLoaded, onFailure }: SatelliteProps): ReactNode {
  // Google reports a refused key by calling a global of this name.
  useEffect(() => void Object.assign(window, { gm_authFailure: onFailure }), [onFailure]);

  // Without WebGL the map cannot turn, and our marks would lie on the wrong ground.
  function checkTiles({ map }: MapEvent): void {
    if (String(map.getRenderingType()) === RenderingType.VECTOR) onTilesLoaded();
    else onFailure();
  }

  return (
    <APIProvider apiKey={apiKey} libraries={NO_LIBRARIES} onError={onFailure}>
      <GoogleMap
        reuseMaps
        mapTypeId="satellite"
        renderingType={RenderingType.VECTOR}
        center={centre}
        zoom={zoom}
        heading={heading}
        tilt={0}
        isFractionalZoomEnabled
        disableDefaultUI
        gestureHandling="none"
        keyboardShortcuts={false}
        onTilesLoaded={checkTiles}
      />
    </APIProvider>
  );
}
