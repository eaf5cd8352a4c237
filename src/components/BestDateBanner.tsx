import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { EventData } from '@/hooks/useEventData';
import { countAnsweredResponses, formatSupport } from '@/utils/pollDates';
import { joinParts } from '@/utils/text';

import { Icon, type IconName } from './ui/Icon';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

interface BannerContent {
  icon: IconName;
  caption: string;
  title: string;
  note?: string | null;
}

/** Names the confirmed or recommended date, or says why there is none. */
export function BestDateBanner({ data }: { data: EventData }): ReactNode {
  const { colors } = useTheme();
  const { icon, caption, title, note } = getBannerContent(data);

  return (
    <Row accessible gap="medium" style={[styles.banner, { backgroundColor: colors.primary }]}>
      <Icon name={icon} size={24} color="star" />
      <Column fill>
        <Text variant="caption" color="onPrimaryMuted">
          {caption}
        </Text>
        <Text variant="heading" color="onPrimary">
          {title}
        </Text>
        {note && (
          <Text variant="caption" color="onPrimaryMuted">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function getBannerContent({ event, results, bestDate, confirmedDate }: EventData): BannerContent {
  if (confirmedDate) {
    return {
      icon: 'checkmark-circle',
      caption: joinParts(['Confirmed', confirmedDate.labels.time]),
      title: confirmedDate.labels.longDay,
      note: confirmedDate.eventDayNote,
    };
  }
  if (bestDate) {
    const heading = results.recommendedDates.length > 1 ? 'Joint best so far' : 'Best date so far';
    return {
      icon: 'star',
      caption: joinParts([heading, formatSupport(bestDate)]),
      title: bestDate.labels.longDay,
      note: bestDate.eventDayNote,
    };
  }
  if (event.isPast) {
    return { icon: 'time', caption: 'No date was confirmed', title: 'These dates have passed' };
  }
  return countAnsweredResponses(results) === 0
    ? {
        icon: 'star-outline',
        caption: 'The best date will show here',
        title: 'Waiting for answers',
      }
    : { icon: 'star-outline', caption: 'Nobody is free so far', title: 'No date works yet' };
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.field,
  },
});
