import { useState, type ReactNode } from 'react';
import { ActionButton } from './ActionButton';

interface Props<Item> {
  items: readonly Item[];
  shownAtFirst: number;
  moreLabel: string;
  children: (item: Item, at: number) => ReactNode;
}

/** A list within a page or sheet. It starts short, and each tap doubles it. */
export function LongList<Item>({ items, shownAtFirst, moreLabel, children }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && <ActionButton kind="quiet" label={moreLabel} onPress={() => setShown(shown * 2)} />}
    </>
  );
}
