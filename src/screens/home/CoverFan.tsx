import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Card } from '@/components/ui/Card';
import { radii } from '@/constants/theme';

const FRAME_WIDTH = 4;
const ASPECT_RATIO = 1.63;
const MAX_SHARE_OF_WINDOW = 0.25;

/** The illustration of the empty Home screen. */
export function CoverFan(): ReactNode {
  const maxWidth = useWindowDimensions().height * MAX_SHARE_OF_WINDOW * ASPECT_RATIO;
  return (
    <View style={[styles.fan, { maxWidth }]}>
      <Card style={[styles.frame, styles.left]}>
        <Cover coverId="sushi" style={styles.cover} />
      </Card>
      <Card style={[styles.frame, styles.right]}>
        <Cover coverId="tacos" style={styles.cover} />
      </Card>
      <Card style={[styles.frame, styles.center]}>
        <Cover coverId="pizza" style={styles.cover} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: '100%', aspectRatio: ASPECT_RATIO },
  frame: { position: 'absolute', top: '12%', width: '40%', height: '80%', padding: FRAME_WIDTH },
  left: { left: '5%', transform: [{ rotate: '-12deg' }] },
  right: { right: '5%', transform: [{ rotate: '12deg' }] },
  center: { top: 0, left: '26%', width: '48%', height: '93%' },
  cover: { flex: 1, borderRadius: radii.card - FRAME_WIDTH },
});
