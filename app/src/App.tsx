import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DesktopFrame } from './components/common/DesktopFrame';
import { DoubleTapGuard } from './components/common/DoubleTapGuard';
import { reportFailure } from './components/common/feedback';
import { Icon, type IconName } from './components/common/Icon';
import { ServicesContext, SessionContext } from './contexts/appContexts';
import { SessionGate } from './navigation/SessionGate';
import { createSession } from './services/session/session';
import { loadAppearance } from './services/storage/appearance';
import type { AppServices } from './services/types';
import { FONT_FILES } from './theme/fontFiles';
import { THEMES } from './theme/theme';
import { useScheme } from './theme/useScheme';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

function Themed({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  return (
    <PaperProvider theme={THEMES[scheme]} settings={PAPER_SETTINGS}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <DoubleTapGuard>
        <DesktopFrame>
          <SessionGate />
        </DesktopFrame>
      </DoubleTapGuard>
      {children}
    </PaperProvider>
  );
}

/** Children are drawn over the app, and can reach its services and session. */
export function App({ services, children }: { services: AppServices; children?: ReactNode }): ReactNode {
  const [session] = useState(() => createSession(services, reportFailure));
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  useEffect(() => void loadAppearance(services.store).catch(reportFailure), [services]);
  useEffect(() => void session.resume(), [session]);

  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <SessionContext value={session}>{(hasFonts || fontError) && <Themed>{children}</Themed>}</SessionContext>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
