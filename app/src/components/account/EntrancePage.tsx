import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { DAWN } from '../../theme/dawnColors';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { Row } from '../common/Row';
import { DawnHills } from './DawnHills';

/** The scene takes what a form of this height leaves of the screen. */
const FORM_HEIGHT = 444;
const TALLEST_SCENE = 400;

function Scene(): ReactNode {
  const room = useWindowDimensions().height - useSafeAreaInsets().top - FORM_HEIGHT;
  return (
    <View style={[styles.scene, { minHeight: Math.min(TALLEST_SCENE, room) }]}>
      <DawnHills />
      <Row gap={SPACE.xs}>
        <Logo size={56} />
        <AppText weight="bold" tone="onHeader" maxFontSizeMultiplier={1} style={styles.name}>
          Parlark
        </AppText>
      </Row>
      <AppText tone="onHeaderAccent" align="center" maxFontSizeMultiplier={1}>
        Less phone. More golf.
      </AppText>
    </View>
  );
}

/** The shell of every screen on the way in. The scene makes way for the keyboard. */
export function EntrancePage({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children: ReactNode;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [isFocused, isKeyboardOpen] = [useIsFocused(), useIsKeyboardOpen()];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: top, backgroundColor: DAWN.skyTop }} />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        {!isKeyboardOpen && <Scene />}
        <View style={[styles.form, { paddingBottom: bottom + SPACE.xl }]}>
          <View style={styles.heading}>
            <AppText type="pageTitle" role="heading">
              {title}
            </AppText>
            {detail ? (
              <AppText type="detail" tone="onSurfaceVariant">
                {detail}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // The hills scale with the width, and so does a percentage of padding.
  scene: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: '44%' },
  name: { fontSize: 44, lineHeight: 52, letterSpacing: -1, marginTop: SPACE.sm },
  heading: { gap: SPACE.xs },
  form: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.md, gap: SPACE.md },
});
