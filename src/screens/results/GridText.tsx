import type { ReactNode } from 'react';

import { COMPACT_FONT_SCALE, Text, type TextProps } from '@/components/ui/Text';

/** Text in a cell of fixed size. A date's sheet shows the same content at the full text size. */
export function GridText(props: TextProps): ReactNode {
  return <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />;
}
