import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** In a browser only a button answers Space by itself, though a checkbox, radio, switch or tab should too. */
const ANSWERS_SPACE = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== ' ' || event.repeat || event.target !== event.currentTarget) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  },
});

/** Anything tappable. It is a button unless given another role, and dims while pressed. */
export function Tap({ style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...(rest.role && rest.role !== 'button' && ANSWERS_SPACE)}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
