import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DietaryTotalsCard } from '@/components/DietaryTotalsCard';
import { EventLoader } from '@/components/EventLoader';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RouteProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { useBookingSummary } from '@/hooks/usePrivateReads';
import { canAnswer } from '@/utils/eventStatus';

import { LiveBadge } from './LiveBadge';
import { MenuFooter } from './MenuFooter';
import { MenuOptionItem } from './MenuOptionItem';
import { canDeleteOption } from './menuRights';

export function MenuScreen({ route }: RouteProps<'Menu'>): ReactNode {
  return (
    <EventLoader slug={route.params.slug} title="Menu" skeletonHeights={[56, 56, 56, 56]}>
      {(data) => <MenuContent data={data} />}
    </EventLoader>
  );
}

function MenuContent({ data }: { data: EventData }): ReactNode {
  const navigation = useAppNavigation();
  const dietaryTotals = useBookingSummary(data).currentData?.dietaryTotals ?? [];
  const [isEditing, setIsEditing] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const { event, menu, ownResponse, isOrganizer } = data;

  function scrollToNewOption(): void {
    // The store renders the new option on the next frame.
    requestAnimationFrame(() => scrollView.current?.scrollToEnd());
  }

  function openRespond(): void {
    navigation.navigate('Respond', { slug: event.slug }, { pop: true });
  }

  return (
    <Screen
      footer={<MenuFooter data={data} onAnswer={openRespond} onOptionAdded={scrollToNewOption} />}
    >
      <Header title="Menu">
        {menu.options.some((option) => canDeleteOption(data, option)) && (
          <IconButton
            icon={isEditing ? 'checkmark' : 'create-outline'}
            label={isEditing ? 'Finish editing' : 'Edit menu'}
            variant={isEditing ? 'primary' : 'surface'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </Header>
      <ScreenScrollView ref={scrollView} keyboardDismissMode="on-drag">
        <StaleDataNotice data={data} />
        <Card gap="small" style={styles.card}>
          <Column style={styles.heading}>
            <Row wrap style={styles.title}>
              <Text variant="heading" role="heading">
                What shall we eat?
              </Text>
              <LiveBadge />
            </Row>
            <Text variant="detail" color="textMuted">
              {ownResponse ? 'Vote for as many as you like' : 'Everyone who answered can vote'}
            </Text>
          </Column>
          {menu.options.map((option) => (
            <MenuOptionItem key={option.id} data={data} option={option} isEditing={isEditing} />
          ))}
          {menu.options.length === 0 && (
            <EmptyState
              icon="restaurant-outline"
              title="No dishes yet"
              message="Suggestions and votes appear here as they come in."
            />
          )}
          {isOrganizer && !ownResponse && canAnswer(event, false) && (
            <Button label="Answer to vote" variant="secondary" isCompact onPress={openRespond} />
          )}
        </Card>
        <DietaryTotalsCard totals={dietaryTotals} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.large },
  heading: { marginBottom: 6 },
  title: { justifyContent: 'space-between', rowGap: spacing.tiny },
});
