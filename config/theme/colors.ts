/** A meaning that colour carries: a mistake is `danger`, a streak is `warning`. */
export type Tone = 'brand' | 'info' | 'danger' | 'warning' | 'plan' | 'neutral';

interface ToneColors {
  /** Readable on the page, on a card and on `tint`. */
  text: string;
  tint: string;
  solid: string;
  onSolid: string;
}

const WHITE = '#FFFFFF';
const NIGHT = '#0B1220';

export const gradients = {
  /** Too bright for small text: keep that on a card. */
  welcome: ['#10B981', '#059669'],
  green: ['#047857', '#065F46'],
  violet: ['#5A67D8', '#764BA2'],
} as const;
export type GradientName = keyof typeof gradients;

const lightColors = {
  page: '#F9FAFB',
  card: WHITE,
  fill: '#F3F4F6',
  line: '#E5E7EB',
  heading: '#111827',
  body: '#1F2937',
  quiet: '#6B7280',
  fieldEdge: '#8B95A4',
  chipEdge: '#D1D5DB',
  /** Bars and rings. Never text: it is 2.54:1 against white. */
  accent: '#10B981',
  ownBubble: '#2563EB',
  /** Text on a gradient or on the learner's bubble. */
  inverse: WHITE,
  /** A panel on a gradient. It darkens, so that white text only gains contrast. */
  veil: 'rgba(0, 0, 0, 0.18)',
  inverseLine: 'rgba(255, 255, 255, 0.3)',
  scrim: 'rgba(3, 7, 18, 0.6)',
  mistakeMark: '#FEE2E2',
  fixMark: '#DCFCE7',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

const light: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: {
    brand: { text: '#047857', tint: '#F0FDF4', solid: '#047857', onSolid: WHITE },
    info: { text: '#2563EB', tint: '#EFF6FF', solid: '#2563EB', onSolid: WHITE },
    danger: { text: '#B91C1C', tint: '#FEF2F2', solid: '#DC2626', onSolid: WHITE },
    warning: { text: '#B45309', tint: '#FEF3C7', solid: '#B45309', onSolid: WHITE },
    plan: { text: '#7C3AED', tint: '#F5F3FF', solid: '#7C3AED', onSolid: WHITE },
    neutral: { text: '#4B5563', tint: '#F3F4F6', solid: '#1F2937', onSolid: WHITE },
  },
};

const dark: Theme = {
  scheme: 'dark',
  colors: {
    ...lightColors,
    page: NIGHT,
    card: '#111827',
    fill: '#1F2937',
    line: '#1F2937',
    heading: '#F3F4F6',
    body: '#F3F4F6',
    quiet: '#9CA3AF',
    fieldEdge: '#6B7280',
    chipEdge: '#374151',
    mistakeMark: '#4A1D24',
    fixMark: '#0A3D30',
  },
  tones: {
    brand: { text: '#10B981', tint: '#0C2A27', solid: '#10B981', onSolid: NIGHT },
    info: { text: '#60A5FA', tint: '#14264A', solid: '#2563EB', onSolid: WHITE },
    danger: { text: '#F87171', tint: '#2E1821', solid: '#F87171', onSolid: NIGHT },
    warning: { text: '#F59E0B', tint: '#332712', solid: '#F59E0B', onSolid: NIGHT },
    plan: { text: '#A78BFA', tint: '#251F47', solid: '#A78BFA', onSolid: NIGHT },
    neutral: { text: '#9CA3AF', tint: '#1F2937', solid: '#F3F4F6', onSolid: NIGHT },
  },
};

export const themes = { light, dark };
