import { initialsOf } from '@parlark/rules/names';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  name: string;
  isGroup?: boolean;
  isLarge?: boolean;
}

export function Avatar({ name, isGroup, isLarge }: Props): ReactNode {
  const colors = useColors();
  const size = isLarge ? 64 : 40;
  const backgroundColor = isGroup ? colors.tertiaryContainer : colors.primaryContainer;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {isGroup ? (
        <Icon name="account-group" tone="onTertiaryContainer" />
      ) : (
        <AppText type={isLarge ? 'pageTitle' : 'label'} tone="onPrimaryContainer" allowFontScaling={false}>
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
