import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { formatMenuSummary } from '@/utils/menuSummary';
import { formatCount } from '@/utils/text';

// At the default text size. With larger text the tiles wrap.
const MIN_TILE_WIDTH = 72;

interface Tile {
  screen: 'Results' | 'Menu' | 'Share';
  icon: IconName;
  caption: string;
}

export function EventTiles({ data: { event, menu } }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const tiles: Tile[] = [
    {
      screen: 'Results',
      icon: 'grid-outline',
      caption: formatCount(event.responseCount, 'answer'),
    },
    { screen: 'Menu', icon: 'restaurant-outline', caption: formatMenuSummary(menu) },
    {
      screen: 'Share',
      icon: 'paper-plane-outline',
      caption: event.isPast || event.isFull ? 'Get the link' : 'Invite more',
    },
  ];

  return (
    <Row wrap style={styles.tiles}>
      {tiles.map(({ screen, icon, caption }) => (
        <Touchable
          key={screen}
          aria-label={`${screen}, ${caption}`}
          style={[styles.tile, { flexBasis, backgroundColor: colors.field }]}
          onPress={() => navigation.navigate(screen, { slug: event.slug }, { pop: true })}
        >
          <Icon name={icon} />
          <Text variant="bodyStrong">{screen}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.medium,
    paddingLeft: 10,
    paddingRight: spacing.tiny,
    borderRadius: radii.field,
  },
});
