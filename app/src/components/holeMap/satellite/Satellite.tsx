import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { SatelliteProps } from './types';

/** The phone SDKs take their key from the build, and report a failure only by never loading. */
export function Satellite({ centre, zoom, heading, onTilesLoaded }: SatelliteProps): ReactNode {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      camera={{ center: { latitude: centre.lat, longitude: centre.lng }, zoom, heading, pitch: 0 }}
      onMapLoaded={onTilesLoaded}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
