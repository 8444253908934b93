export type FooterTab = 'home' | 'lists' | 'progress' | 'me';

interface ScreenSpec {
  /** Its link. Params are strings, so that every screen survives a reload. */
  path: string;
  title: string;
  /** A signed-in golfer unless stated. A newcomer has signed in, but not yet set up a profile. */
  audience?: 'signedOut' | 'newcomer' | 'anyone';
  /** The footer link that is lit, or `none` for a screen without the footer. */
  footer?: FooterTab | 'none';
}

export type ScreenTable<ParamsByName> = Record<keyof ParamsByName, ScreenSpec>;
