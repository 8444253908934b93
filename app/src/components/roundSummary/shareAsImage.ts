import type { Round } from '@parlark/rules/round/types';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from '../../services/files/shareFile';

export async function shareAsImage(picture: RefObject<View | null>, { date }: Round): Promise<void> {
  const encoded = await captureRef(picture, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
  await shareFile(`parlark-${date}.png`, 'image/png', bytes);
}
