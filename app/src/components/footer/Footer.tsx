import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { go } from '../../navigation/go';
import type { FooterTab } from '../../navigation/screenTable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { useHomeBarLift } from './footerSize';
import { Hills } from './Hills';
import { MainButton } from './MainButton';

const TABS = {
  home: { label: 'Home', icon: 'home', screen: 'Home' },
  lists: { label: 'Rounds', icon: 'format-list-bulleted', screen: 'RoundList' },
  progress: { label: 'Stats', icon: 'chart-line', screen: 'Stats' },
  me: { label: 'Me', icon: 'account', screen: 'Settings' },
} as const;

function FooterLink({ tab, current }: { tab: FooterTab; current?: FooterTab }): ReactNode {
  const { label, icon, screen } = TABS[tab];
  const tone = tab === current ? 'gold' : 'onHeader';
  return (
    <Tap aria-current={tab === current ? 'page' : undefined} onPress={() => go.fromHome(screen)} style={styles.link}>
      <Icon name={icon} size={26} tone={tone} />
      <AppText type="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Tap>
  );
}

export function Footer({ current }: { current?: FooterTab }): ReactNode {
  const paddingBottom = useHomeBarLift();
  if (useIsKeyboardOpen()) return null;
  return (
    <View role="navigation" aria-label="Main" style={[styles.footer, { paddingBottom }]}>
      <Hills />
      <FooterLink tab="home" current={current} />
      <FooterLink tab="lists" current={current} />
      <MainButton />
      <FooterLink tab="progress" current={current} />
      <FooterLink tab="me" current={current} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  link: { flex: 1, height: 64, paddingBottom: 10, alignItems: 'center', justifyContent: 'center' },
});
