export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  input: 4,
  tile: 6,
  button: 8,
  panel: 16,
  sheet: 24,
  pill: 999,
} as const;

export const shadow = {
  paper: '1px 2px 6px rgba(0, 0, 0, 0.22)',
  panel: '0px 0px 16px rgba(0, 0, 0, 0.18)',
  bar: '0px -2px 10px rgba(0, 0, 0, 0.08)',
} as const;

/** Android picks a font by file name, so a weight is a family of its own. */
export const font = {
  regular: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
  hand: 'Yomogi-Regular',
  /** These two have Latin letters and digits only. */
  figure: 'BarlowCondensed-Bold',
  score: 'BarlowCondensed-ExtraBoldItalic',
} as const;

export const TOUCH_TARGET = 44;

/** Tablets and browsers show the app as one phone-wide column. */
export const MAX_COLUMN_WIDTH = 480;

/** The tab bar's rounded corners lie over this much of a tab's screen. */
export const TAB_BAR_OVERLAP = radius.sheet;

/** How far large text may grow in bars, grids and other places that cannot make room for it. */
export const TIGHT_TEXT_SCALE = 1.2;
