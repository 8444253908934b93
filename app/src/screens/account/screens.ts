import type { ScreenTable } from '../../navigation/screenTable';

export interface AccountParams {
  SignIn: undefined;
  Settings: undefined;
  Upgrade: undefined;
}

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    footer: 'none',
    audience: 'signedOut',
    load: async () => (await import('./SignInScreen')).SignInScreen,
  },
  Settings: {
    path: 'my/settings',
    title: 'Me',
    footer: 'me',
    load: async () => (await import('./SettingsScreen')).SettingsScreen,
  },
  Upgrade: {
    path: 'pro',
    title: 'Parlark Pro',
    footer: 'me',
    load: async () => (await import('./UpgradeScreen')).UpgradeScreen,
  },
};
