import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetControls } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';

import { RankedDateOption } from './RankedDateOption';

interface ConfirmDateSheetProps extends SheetControls {
  data: EventData;
  onConfirm(date: string): void;
}

export function ConfirmDateSheet({
  data: { event, results, dates, ownResponse },
  isOpen,
  onClose,
  onConfirm,
}: ConfirmDateSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const rankedDates = results.rankedDates.flatMap((key) =>
    dates.filter(({ date }) => date === key),
  );
  const [selectedKey, setSelectedKey] = useState(results.rankedDates[0]);
  const selectedDate = rankedDates.find(({ date }) => date === selectedKey);

  // The selection follows the ranking only while closed, so that a late answer cannot change it.
  if (!isOpen && selectedKey !== results.rankedDates[0]) {
    setSelectedKey(results.rankedDates[0]);
  }

  function openRespond(): void {
    onClose();
    navigation.navigate('Respond', { slug: event.slug });
  }

  return (
    <Sheet
      title="Confirm date"
      subtitle="Answers close once you confirm. You can reopen them."
      isOpen={isOpen}
      onClose={onClose}
    >
      <ScrollView>
        <Column gap="small">
          {!ownResponse && !event.isFull && (
            <Notice icon="person-outline" message="You haven’t answered, so you aren’t counted.">
              <Button label="Add my answers" variant="surface" isCompact onPress={openRespond} />
            </Notice>
          )}
          <Column role="radiogroup" aria-label="Dates by score" gap="small">
            {rankedDates.map((date) => (
              <RankedDateOption
                key={date.date}
                date={date}
                responseCount={results.responses.length}
                isSelected={date === selectedDate}
                onSelect={() => setSelectedKey(date.date)}
              />
            ))}
          </Column>
        </Column>
      </ScrollView>
      {selectedDate && (
        <Button
          label={isOffline ? OFFLINE_NOTE : `Confirm ${selectedDate.labels.day}`}
          disabled={isOffline}
          onPress={() => onConfirm(selectedDate.date)}
        />
      )}
    </Sheet>
  );
}
