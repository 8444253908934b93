import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ProsePage } from '../../components/account/ProsePage';
import { AppText } from '../../components/common/AppText';
import { HeroPanel } from '../../components/common/HeroPanel';
import { Icon } from '../../components/common/Icon';
import { Logo } from '../../components/common/Logo';
import { MenuRow } from '../../components/common/MenuRow';
import { openLink } from '../../components/common/openLink';
import { Panel } from '../../components/common/Panel';
import { Fill, Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { SPACE } from '../../theme/theme';

const CREDITS = [
  {
    title: 'Course maps',
    detail: '© OpenStreetMap contributors, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Town names',
    detail: 'GeoNames, under a Creative Commons Attribution licence',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'Course cards and ratings',
    detail: 'yardage-hub, under the Open Database Licence',
    url: 'https://lukeheide.com/sports/yardage-hub',
  },
  {
    title: 'Satellite pictures',
    detail: '© Google and its imagery providers',
    url: 'https://www.google.com/help/terms_maps/',
  },
  { title: 'Typeface', detail: 'Inter, under the SIL Open Font Licence', url: 'https://rsms.me/inter/' },
  {
    title: 'Icons',
    detail: 'Material Design Icons, under the Apache Licence',
    url: 'https://pictogrammers.com/library/mdi/',
  },
];

const PASSAGES = {
  'Golf figures':
    'Benchmarks come from averages published by Shot Scope, Arccos and Break X Golf. Strokes gained uses Mark Broadie’s PGA Tour figures.',
};

export function AboutScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <ProsePage title="About Parlark" passages={PASSAGES}>
      <HeroPanel>
        <Row gap={SPACE.lg}>
          <Logo size={72} />
          <Fill>
            <AppText type="pageTitle" tone="onHeader">
              Parlark {version}
            </AppText>
            <AppText type="detail" tone="onHeaderAccent">
              Gives you the yardage, keeps the card and settles the bets.
            </AppText>
          </Fill>
        </Row>
      </HeroPanel>
      <Section title="Credits">
        <Panel flush>
          {CREDITS.map(({ url, ...credit }) => (
            <MenuRow
              key={url}
              {...credit}
              end={<Icon name="open-in-new" tone="outline" size={20} />}
              onPress={() => openLink(url)}
            />
          ))}
        </Panel>
      </Section>
    </ProsePage>
  );
}
