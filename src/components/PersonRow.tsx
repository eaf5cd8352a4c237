import type { PropsWithChildren, ReactNode } from 'react';

import { Avatar } from './ui/Avatar';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

/** A person's avatar and whole name. Its children are details, shown below the name. */
export function PersonRow({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <Row accessible gap="medium">
      <Avatar name={name} />
      <Column fill>
        <Text>{name}</Text>
        {children}
      </Column>
    </Row>
  );
}
