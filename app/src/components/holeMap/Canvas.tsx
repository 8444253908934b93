import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useDebounced } from '../../hooks/useDebounced';
import { useGroundColors } from '../../theme/mapColors';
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

const SETTLE_MS = 80;

/** A layer drawn in the hole's own metres. While the camera moves, the last picture is stretched, not drawn again. */
export function GroundCanvas({ camera, children }: { camera: Camera; children: ReactNode }): ReactNode {
  const drawn = useDebounced(camera, SETTLE_MS);
  const scale = camera.scale / drawn.scale;
  const transform = [{ translateX: camera.x - drawn.x * scale }, { translateY: camera.y - drawn.y * scale }, { scale }];
  return (
    <View style={[styles.layer, { backgroundColor: useGroundColors().beyond }]}>
      <Canvas style={{ ...OWN_LAYER, transformOrigin: 'left top', transform }}>
        <G transform={svgTransform(drawn)} strokeLinecap="round" strokeLinejoin="round" fill="none">
          {children}
        </G>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
});
