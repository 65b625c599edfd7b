export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, round: 999 } as const;

export const shadows = {
  card: '0px 2px 4px rgba(0, 0, 0, 0.1)',
  floating: '0px 8px 24px rgba(0, 0, 0, 0.18)',
} as const;

export const TOUCH_TARGET = 44;

/** In a wide window, content keeps to a centred column. */
export const column = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;
