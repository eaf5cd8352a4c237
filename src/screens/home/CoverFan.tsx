import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Card } from '@/components/ui/Card';
import { radii } from '@/constants/theme';

const FRAME_WIDTH = 4;

/** The illustration of the empty Home screen. */
export function CoverFan(): ReactNode {
  return (
    <View style={styles.fan}>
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
  fan: { width: '100%', maxWidth: 350, aspectRatio: 350 / 215 },
  frame: { position: 'absolute', top: '12%', width: '40%', height: '80%', padding: FRAME_WIDTH },
  left: { left: '5%', transform: [{ rotate: '-12deg' }] },
  right: { right: '5%', transform: [{ rotate: '12deg' }] },
  center: { top: 0, left: '26%', width: '48%', height: '93%' },
  cover: { flex: 1, borderRadius: radii.card - FRAME_WIDTH },
});
