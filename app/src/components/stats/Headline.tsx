import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';

interface Props {
  label: string;
  figure: string;
  remark: string;
  children?: ReactNode;
}

/** A page's one big figure. */
export function Headline({ label, figure, remark, children }: Props): ReactNode {
  return (
    <HeroPanel>
      <AppText type="detail" tone="onHeader">
        {label}
      </AppText>
      <AppText type="figureHero" tone="onHeader" testID="headline">
        {figure}
      </AppText>
      <AppText type="detail" tone="onHeaderAccent">
        {remark}
      </AppText>
      {children}
    </HeroPanel>
  );
}
