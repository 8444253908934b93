import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { usePlayAction } from '../../hooks/round/usePlayAction';
import { SHADOW, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { blockDoubleTap } from '../common/DoubleTapGuard';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { OVAL } from './footerSize';
import { screenAction } from './mainAction';

export function MainButton(): ReactNode {
  const colors = useColors();
  const play = usePlayAction();
  const { label, icon, onPress } = useStore(screenAction) ?? play;
  return (
    <Tap
      testID="main-action"
      onPress={() => {
        blockDoubleTap();
        onPress();
      }}
      style={[styles.oval, { backgroundColor: colors.surface, borderColor: colors.rim }]}
    >
      <Icon name={icon} size={28} />
      <AppText
        type="label"
        weight="bold"
        tone="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  oval: {
    width: OVAL.width,
    height: OVAL.height,
    marginBottom: OVAL.lift,
    borderRadius: '50%',
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.raised,
  },
  label: { fontSize: 13, lineHeight: 16, marginBottom: 4 },
});
