/** The app's design tokens as CSS variables. The bundler evaluates this module at build time. */
import {
  avatarColors,
  avatarTextColor,
  darkTheme,
  fonts,
  type Gradient,
  lightTheme,
  radii,
  shadows,
  sizes,
  spacing,
  type Theme,
  typography,
} from '@/constants/theme';

import { declareUsedVariables } from './variables';

const FONT_WEIGHTS = { [fonts.medium]: 500, [fonts.semibold]: 600, [fonts.bold]: 700 };

/** Prefix `color` and token `textMuted` give `--color-text-muted`. */
function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return declareUsedVariables(
    Object.entries(tokens).map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return [`--${prefix}-${kebabName}`, formatValue(value)];
    }),
  );
}

function formatPixels(pixels: number): string {
  return `${pixels}px`;
}

// Text is sized in rem, so that it follows the browser's text size.
function formatFont({ fontFamily, fontSize, lineHeight }: typeof typography.body): string {
  return `${FONT_WEIGHTS[fontFamily]} ${fontSize / 16}rem/${lineHeight / 16}rem var(--font-family)`;
}

function formatGradient({ colors, locations }: Gradient): string {
  const stops = locations.map((location, index) => `${colors[index]} ${location * 100}%`);
  return `linear-gradient(${stops.join()})`;
}

function declareTheme({ colors, gradients }: Theme): string {
  return (
    declareVariables('color', colors) +
    declareVariables('gradient', gradients, formatGradient) +
    declareVariables('gradient-top', gradients, (gradient) => gradient.colors[0])
  );
}

export const css = `
  :root {
    ${declareTheme(lightTheme)}
    ${declareVariables('font', typography, formatFont)}
    ${declareVariables('radius', radii, formatPixels)}
    ${declareVariables('space', spacing, formatPixels)}
    ${declareVariables('size', sizes, formatPixels)}
    ${declareVariables('shadow', shadows)}
    --color-avatar-text: ${avatarTextColor};
  }
  @media (prefers-color-scheme: dark) {
    :root { ${declareTheme(darkTheme)} }
  }
  ${avatarColors.map((color, index) => `.avatar-${index} { background: ${color} }`).join('')}
`;
