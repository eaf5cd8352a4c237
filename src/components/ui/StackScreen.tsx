import type { PropsWithChildren, ReactNode } from 'react';

import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface StackScreenProps extends PropsWithChildren {
  title?: string;
  footer?: ReactNode;
}

/** The usual layout: a header with Back, scrolling content, and a pinned footer. */
export function StackScreen({ title, footer, children }: StackScreenProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Header title={title} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
