import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

const executablePath =
  process.env.CHROMIUM_PATH ?? USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its program.');

/**
 * The address bar's pop-ups cost over a second of CPU for each new window. This flag replaces Playwright's own, so the
 * rest repeat those of its list that call outside hosts or hold back a paint.
 */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
};
