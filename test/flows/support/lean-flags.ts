// Even headless, Chromium would load the pages of each window's address bar, and keep a spare renderer.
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
  // No page lives long enough for the last tier of optimising to pay.
  '--js-flags=--no-turbofan',
];
