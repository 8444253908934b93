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
  SignIn: { path: 'sign-in', title: 'Sign in', ...WAY_IN },
  SignUp: { path: 'sign-up', title: 'Create account', ...WAY_IN },
  CodeSignIn: { path: 'sign-in/code', title: 'Sign in with a code', ...WAY_IN },
  ResetPassword: { path: 'sign-in/reset', title: 'Reset your password', ...WAY_IN },
  ProfileSetup: { path: 'welcome', title: 'Set up your profile', footer: 'none', audience: 'newcomer' },
  ConfirmEmail: { path: 'my/confirm-email', title: 'Confirm your e-mail', footer: 'home' },
  Settings: { path: 'my/settings', title: 'Me', footer: 'me' },
  Profile: { path: 'my/profile', title: 'Profile', footer: 'me' },
  ChangePassword: { path: 'my/password', title: 'Change password', footer: 'me' },
  Devices: { path: 'my/devices', title: 'Signed-in devices', footer: 'me' },
  ExportData: { path: 'my/export', title: 'Export your data', footer: 'me' },
  DeleteAccount: { path: 'my/delete-account', title: 'Delete account', footer: 'me' },
  Upgrade: { path: 'pro', title: 'Parlark Pro', footer: 'me' },
  About: { path: 'about', title: 'About Parlark', footer: 'me' },
  Privacy: { path: 'privacy', title: 'Privacy', footer: 'me', audience: 'anyone' },
  Terms: { path: 'terms', title: 'Terms', footer: 'me', audience: 'anyone' },
};
