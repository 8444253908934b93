import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';

interface Props {
  /** What the picture shows, for someone who cannot see it. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** A drawing that is as wide as the room it is given. */
export function ChartFrame({ label, height, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

/** Small type inside a drawing, centred on `y`. */
export function ChartText({ y, ...rest }: Omit<TextProps, 'y'> & { y: number }): ReactNode {
  return <Text y={y + 4} fontSize={12} fontFamily={FONTS.regular} fill={useColors().onSurfaceVariant} {...rest} />;
}

/** Maps values to positions. Where every value is the same, they sit in the middle. */
export function scaleOf([low, high]: [number, number], [from, to]: [number, number]): (value: number) => number {
  return (value) => from + (to - from) * (high === low ? 0.5 : (value - low) / (high - low));
}
