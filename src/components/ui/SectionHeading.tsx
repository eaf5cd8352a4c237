import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row, WRAPPING_FILL_STYLE } from './Stack';
import { Text } from './Text';

interface SectionHeadingProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

const MIN_TEXT_WIDTH = 105;

/** Its child is a control, shown at the trailing edge. */
export function SectionHeading({ title, caption, children }: SectionHeadingProps): ReactNode {
  // With large text, the control wraps below the heading.
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap>
      <Column style={[WRAPPING_FILL_STYLE, { flexBasis }]}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {caption && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
