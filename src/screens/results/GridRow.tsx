import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { CELL_GAP, type GridLayout } from './gridLayout';

interface GridRowProps extends PropsWithChildren {
  layout: GridLayout;
  /** The cell that stays in view. */
  header: ReactNode;
}

/** One row of the grid. Its children are the cells that scroll, one for each date. */
export function GridRow({ layout, header, children }: GridRowProps): ReactNode {
  const { nameWidth, columnsWidth, columnOffset } = layout;
  return (
    <View role="row" style={styles.row}>
      <View role="rowheader" style={[styles.header, { width: nameWidth }]}>
        {header}
      </View>
      <View style={styles.viewport}>
        <Animated.View
          style={[styles.cells, { width: columnsWidth, transform: [{ translateX: columnOffset }] }]}
        >
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { justifyContent: 'center' },
  viewport: { flex: 1, overflow: 'hidden' },
  cells: { flexDirection: 'row', gap: CELL_GAP, paddingLeft: CELL_GAP },
});
