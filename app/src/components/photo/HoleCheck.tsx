import { COMMONEST_PAR } from '@parlark/rules/round/layout';
import type { ReviewedHole } from '@parlark/rules/scorecard/review';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Keypad } from '../scoreSheet/Keypad';

interface Props extends ReviewedHole {
  who: string;
  onStrokes: (strokes: number) => void;
  onClose: () => void;
}

/** One cell of the photo, enlarged, with keys to say what it is. */
export function HoleCheck({ who, hole, par, strokes, picture, onStrokes, onClose }: Props): ReactNode {
  const unread = picture ? 'No score could be read here.' : 'This hole was not found in the photo.';
  return (
    <Sheet title={`Hole ${hole}${par === null ? '' : ` · Par ${par}`}`} onClose={onClose}>
      <Row gap={SPACE.lg} style={styles.evidence}>
        {picture && <Image source={{ uri: picture }} aria-label={`Hole ${hole} on the card`} style={styles.crop} />}
        <Fill style={styles.words}>
          <AppText type="title" numberOfLines={1}>
            {who}
          </AppText>
          {strokes === null ? (
            <AppText type="detail" tone="onSurfaceVariant">
              {unread} Tap the strokes taken.
            </AppText>
          ) : (
            <ActionButton kind="outlined" icon="check" label={`Keep ${strokes}`} onPress={() => onStrokes(strokes)} />
          )}
        </Fill>
      </Row>
      <Keypad
        numbersOnly
        centre={par ?? COMMONEST_PAR}
        par={par}
        onScore={(keyed) => keyed.strokes && onStrokes(keyed.strokes)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The same height with or without a picture, so that the keys stay put from hole to hole.
  evidence: { minHeight: 112 },
  crop: { width: 112, height: 112, borderRadius: RADIUS.card, resizeMode: 'contain' },
  words: { gap: SPACE.sm },
});
