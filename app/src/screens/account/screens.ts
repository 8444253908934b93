import type { PaidFeature } from '@parlark/rules/pro';
import type { ScreenTable } from '../../navigation/screenTable';

export interface AccountParams {
  SignIn: undefined;
  SignUp: undefined;
  CodeSignIn: undefined;
  ResetPassword: undefined;
  ProfileSetup: undefined;
  ConfirmEmail: undefined;
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Upgrade: { feature?: PaidFeature } | undefined;
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
}

const WAY_IN = { footer: 'none', audience: 'signedOut' } as const;

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    ...WAY_IN,
    load: async () => (await import('./SignInScreen')).SignInScreen,
  },
  SignUp: {
    path: 'sign-up',
    title: 'Create account',
    ...WAY_IN,
    load: async () => (await import('./SignUpScreen')).SignUpScreen,
  },
  CodeSignIn: {
    path: 'sign-in/code',
    title: 'Sign in with a code',
    ...WAY_IN,
    load: async () => (await import('./CodeSignInScreen')).CodeSignInScreen,
  },
  ResetPassword: {
    path: 'sign-in/reset',
    title: 'Reset your password',
    ...WAY_IN,
    load: async () => (await import('./CodeSignInScreen')).ResetPasswordScreen,
  },
  ProfileSetup: {
    path: 'welcome',
    title: 'Set up your profile',
    footer: 'none',
    audience: 'newcomer',
    load: async () => (await import('./ProfileSetupScreen')).ProfileSetupScreen,
  },
  ConfirmEmail: {
    path: 'my/confirm-email',
    title: 'Confirm your e-mail',
    footer: 'home',
    load: async () => (await import('./ConfirmEmailScreen')).ConfirmEmailScreen,
  },
  Settings: {
    path: 'my/settings',
    title: 'Me',
    footer: 'me',
    load: async () => (await import('./SettingsScreen')).SettingsScreen,
  },
  Profile: {
    path: 'my/profile',
    title: 'Profile',
    footer: 'me',
    load: async () => (await import('./ProfileScreen')).ProfileScreen,
  },
  ChangePassword: {
    path: 'my/password',
    title: 'Change password',
    footer: 'me',
    load: async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen,
  },
  Devices: {
    path: 'my/devices',
    title: 'Signed-in devices',
    footer: 'me',
    load: async () => (await import('./DevicesScreen')).DevicesScreen,
  },
  ExportData: {
    path: 'my/export',
    title: 'Export your data',
    footer: 'me',
    load: async () => (await import('./ExportDataScreen')).ExportDataScreen,
  },
  DeleteAccount: {
    path: 'my/delete-account',
    title: 'Delete account',
    footer: 'me',
    load: async () => (await import('./DeleteAccountScreen')).DeleteAccountScreen,
  },
  Upgrade: {
    path: 'pro',
    title: 'Parlark Pro',
    footer: 'me',
    load: async () => (await import('./UpgradeScreen')).UpgradeScreen,
  },
  About: {
    path: 'about',
    title: 'About Parlark',
    footer: 'me',
    load: async () => (await import('./AboutScreen')).AboutScreen,
  },
  Privacy: {
    path: 'privacy',
    title: 'Privacy',
    footer: 'me',
    audience: 'anyone',
    load: async () => (await import('./PrivacyScreen')).PrivacyScreen,
  },
  Terms: {
    path: 'terms',
    title: 'Terms',
    footer: 'me',
    audience: 'anyone',
    load: async () => (await import('./TermsScreen')).TermsScreen,
  },
};
