import type { PropsWithChildren, ReactNode } from 'react';

import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface StackScreenProps extends PropsWithChildren {
  title?: string;
  /** Pinned below the header, so that it shows however far the content has scrolled. */
  notice?: ReactNode;
  footer?: ReactNode;
}

/** The usual layout: a header with Back, scrolling content, and a pinned footer. */
export function StackScreen({ title, notice, footer, children }: StackScreenProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Header title={title} />
      {notice}
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
