import { act, screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { go } from '../../app/src/navigation/go';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/common/testLogins';
import { seededTransport, signIn, tap } from './phone';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));

test('a denied camera offers manual entry', async () => {
  await signIn({ email: TEST_LOGINS.pro.email, password: TEST_PASSWORD }, { transport: seededTransport });
  await act(async () => go.to('ScorecardPhoto'));
  await screen.findByText('Change course');
  await tap('Take photo');
  await tap('Enter scores by hand');
  expect(await screen.findByLabelText('Adjusted gross score')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
