import type { ReactNode } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { SPACE } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { WATCH } from '../../theme/watchColors';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Fill, Row } from '../common/Row';

const LINES = [
  { text: 'Hole 7 · Par 4', y: 47, fontSize: 10, fill: WATCH.centre },
  { text: '163', y: 67, fontSize: 15, fill: WATCH.text },
  { text: '148', y: 101, fontSize: 36, fill: WATCH.centre },
  { text: '135', y: 120, fontSize: 15, fill: WATCH.text },
];

export function WatchHero(): ReactNode {
  return (
    <HeroPanel>
      <Row gap={SPACE.lg}>
        <Svg width={108} height={160} aria-hidden>
          <Rect x={22} width={60} height={160} rx={12} fill={WATCH.strap} />
          <Rect x={100} y={52} width={8} height={20} rx={3} fill={WATCH.body} />
          <Rect x={2} y={22} width={100} height={116} rx={26} fill={WATCH.glass} stroke={WATCH.body} strokeWidth={4} />
          <G fontFamily={FONTS.bold} textAnchor="middle">
            {LINES.map(({ text, ...line }) => (
              <Text key={text} x={52} {...line}>
                {text}
              </Text>
            ))}
          </G>
        </Svg>
        <Fill style={{ gap: SPACE.xs }}>
          <AppText type="section" tone="onHeader">
            Yardages at a glance
          </AppText>
          <AppText type="detail" tone="onHeaderAccent">
            Front, centre and back from your watch’s own GPS. Free for everyone.
          </AppText>
        </Fill>
      </Row>
    </HeroPanel>
  );
}
