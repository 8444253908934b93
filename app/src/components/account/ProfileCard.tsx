import { initialsOf } from '@parlark/rules/names';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPro, useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Icon } from '../common/Icon';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { Tap } from '../common/Tap';

export function ProfileCard(): ReactNode {
  const [{ displayName, email }, isPro, colors] = [useMe(), useIsPro(), useColors()];
  return (
    <Tap aria-label={`${displayName}${isPro ? ', Pro' : ''}, edit profile`} onPress={() => go.to('Profile')}>
      <HeroPanel>
        <Row gap={SPACE.md}>
          <View style={[styles.initials, { backgroundColor: colors.onHeaderAccent }]}>
            <AppText type="section" tone="header" maxFontSizeMultiplier={1}>
              {initialsOf(displayName)}
            </AppText>
          </View>
          <Fill>
            <AppText type="section" tone="onHeader" numberOfLines={2}>
              {displayName}
            </AppText>
            <AppText type="detail" tone="onHeaderAccent" numberOfLines={1}>
              {email}
            </AppText>
            {isPro && (
              <Row style={styles.badge}>
                <Tag kind="leader" label="Pro" />
              </Row>
            )}
          </Fill>
          <Icon name="pencil" tone="onHeader" size={20} />
        </Row>
      </HeroPanel>
    </Tap>
  );
}

const styles = StyleSheet.create({
  initials: { width: 56, height: 56, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { marginTop: SPACE.sm },
});
