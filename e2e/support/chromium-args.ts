/** Chromium reads only the last `--disable-features`, so this repeats Playwright's own list. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];
/** These start a renderer for the address bar of each browser context, even when headless. */
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

/** Halves the CPU time of a test, which opens a new browser context for a few seconds. */
export const SHORT_CONTEXT_ARGS = [
  '--disable-gpu',
  `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...ADDRESS_BAR_FEATURES].join()}`,
  // V8 then parses the bundle once instead of twice, and stops at its baseline compiler.
  '--js-flags=--no-enable-lazy-source-positions --max-opt=1',
];
