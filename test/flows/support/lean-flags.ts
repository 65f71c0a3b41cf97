// Each flow gets a new window. Even headless, Chromium would load the pages of that window's address
// bar and start a spare renderer, which is a fifth of a short flow's processor time.
const UNUSED = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
];

// Chromium heeds only the last such flag, so this repeats what matters here of Playwright's own:
// the features that call Google, and those that upset its steering.
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'LensOverlay',
  'MediaRouter',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

/** For flows only: the benchmark times Chromium as it comes. */
export const LEAN_FLAGS = [
  `--disable-features=${[...UNUSED, ...OFF_IN_PLAYWRIGHT].join()}`,
  // A flow is over before optimised code pays for its compiling.
  '--js-flags=--disable-optimizing-compilers',
];
