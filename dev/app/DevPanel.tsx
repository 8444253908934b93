import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../app/src/components/common/ActionButton';
import { AppText } from '../../app/src/components/common/AppText';
import { reportFailure } from '../../app/src/components/common/feedback';
import { Row } from '../../app/src/components/common/Row';
import { Sheet } from '../../app/src/components/common/Sheet';
import { Tap } from '../../app/src/components/common/Tap';
import { useSession } from '../../app/src/contexts/appContexts';
import { createQueryClient } from '../../app/src/services/api/queryClient';
import { useColors } from '../../app/src/theme/theme';
import { TEST_LOGINS, TEST_PASSWORD } from '../common/testLogins';
import { Inbox } from './Inbox';
import { LocationControls } from './LocationControls';
import { PlatformSwitch } from './PlatformSwitch';

const queries = createQueryClient();

/** Controls for the stand-ins. Its handle sits in the strip under the footer's centre button, where nothing else does. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const session = useSession();
  const backgroundColor = useColors().gold;

  async function signIn(email: string): Promise<void> {
    setIsOpen(false);
    await session.signIn(await session.publicApi('POST /auth/login', { body: { email, password: TEST_PASSWORD } }));
  }

  return (
    <View role="complementary" aria-label="Development" style={styles.strip}>
      <Tap aria-label="Dev panel" onPress={() => setIsOpen(true)} style={[styles.handle, { backgroundColor }]}>
        <AppText weight="bold" tone="onGold" style={styles.label}>
          DEV
        </AppText>
      </Tap>
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <AppText type="label">Sign in as</AppText>
          <Row wrap>
            {Object.values(TEST_LOGINS).map(({ label, email }) => (
              <ActionButton
                key={email}
                kind="tonal"
                label={label}
                onPress={() => void signIn(email).catch(reportFailure)}
              />
            ))}
          </Row>
          <QueryClientProvider client={queries}>
            <Inbox />
            <LocationControls />
            <PlatformSwitch />
          </QueryClientProvider>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  handle: { paddingHorizontal: 14, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  label: { fontSize: 10, lineHeight: 14 },
});
