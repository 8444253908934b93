import type { ComponentType } from 'react';

export type FooterTab = 'home' | 'lists' | 'progress' | 'me';

export interface ScreenSpec<Params> {
  /** Its link. Params are strings, so that every screen survives a reload. */
  path: string;
  title: string;
  /** A screen gets its params as props. */
  load: () => Promise<ComponentType<Params>>;
  /** A signed-in golfer unless stated. A newcomer has signed in, but not yet set up a profile. */
  audience?: 'signedOut' | 'newcomer' | 'anyone';
  /** The footer link that is lit, or `none` for a screen without the footer. */
  footer?: FooterTab | 'none';
}

export type ScreenTable<ParamsByName> = {
  [Name in keyof ParamsByName]: ScreenSpec<
    ParamsByName[Name] extends undefined ? object : NonNullable<ParamsByName[Name]>
  >;
};
