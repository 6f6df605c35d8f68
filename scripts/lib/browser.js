import { chromium } from '@playwright/test';
import { findOnPath } from '../../Backend/utils/startup/programs.js';

const NO_BACKGROUND_NETWORKING = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--no-pings',
];

// Chromium reads only the last such switch, so the first two rows repeat Playwright's own. The third
// is the browser's own toolbar, which costs a second of CPU for every context.
const FEATURES_OFF = [
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'InitialWebUI,PreloadTopChromeWebUI,WebUIOmniboxAimPopup,WebUIOmniboxPopup,WebUIReloadButton',
];

/** Chromium from CHROMIUM_PATH or PATH. Undefined leaves Playwright to use its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable');

/** Playwright's launch options, with any further Chromium switches. */
export function browserLaunchOptions(args = []) {
  const executablePath = findChromium();
  return {
    // The channel picks the full Chromium that people use over Playwright's headless shell.
    ...(executablePath ? { executablePath } : { channel: 'chromium' }),
    args: [...NO_BACKGROUND_NETWORKING, `--disable-features=${FEATURES_OFF.join()}`, ...args],
  };
}

export const launchBrowser = (args) => chromium.launch(browserLaunchOptions(args));
