export const TEST_PASSWORD = 'fairway-finder';

export const TEST_LOGINS = {
  new: { label: 'New golfer', email: 'new@parlark.test' },
  free: { label: 'Free golfer', email: 'free@parlark.test' },
  pro: { label: 'Pro golfer', email: 'pro@parlark.test' },
};
