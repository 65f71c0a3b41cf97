import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, button: 16, card: 18, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;

/** Most phones are at least this wide. */
export const ROOMY_WIDTH = 385;

/** On a tablet or in landscape, content stays in a column this wide. */
export const CONTENT_WIDTH = 640;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 19, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** Room at the end of scrolling content for the rest pill with a three-line toast above it. */
export const FLOATING_CLEARANCE = 168;

/** How far text follows the phone's text size. What does not scroll has to leave room for what does. */
export const TEXT_SCALE_LIMIT = { content: 2, title: 1.75, display: 1.5, pinned: 1.4 } as const;
