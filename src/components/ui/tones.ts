import type { ColorName } from '@/constants/theme';

export const TONE_COLORS = {
  neutral: { background: 'field', foreground: 'text' },
  success: { background: 'yesSurface', foreground: 'yes' },
  warning: { background: 'maybeSurface', foreground: 'maybe' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
