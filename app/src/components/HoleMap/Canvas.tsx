import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { svgTransform, type Camera } from './camera';

/** A layer of the map drawn in screen points. It takes no touches. */
export function Canvas({ children, style }: { children: ReactNode; style?: ViewStyle }): ReactNode {
  return (
    <View aria-hidden style={[styles.layer, style]}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

/** Without a layer of its own, a browser paints every tree again whenever a mark moves over it. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } }) as ViewStyle | undefined;

/** A layer drawn in the hole's own metres, which changes only when the camera does. */
export function GroundCanvas(props: { camera: Camera; fill?: string; children: ReactNode }): ReactNode {
  return (
    <Canvas style={{ ...OWN_LAYER, backgroundColor: props.fill }}>
      <G transform={svgTransform(props.camera)} strokeLinecap="round" strokeLinejoin="round" fill="none">
        {props.children}
      </G>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
