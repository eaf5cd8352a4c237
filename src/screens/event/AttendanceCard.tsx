import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Row } from '@/components/ui/Stack';
import { useSnackbar } from '@/context/SnackbarContext';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import { useAttendance } from '@/hooks/usePrivateReads';
import { useRequest } from '@/hooks/useRequest';
import type { Answer } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { saveIsAttending } from '@/store/thunks/responses';

interface AttendanceCardProps {
  data: EventData;
  responseId: string;
  /** This person's frozen answer for the confirmed date. It counts until they choose here. */
  frozenAnswer: Answer | undefined;
}

const CHOICES = [
  { label: 'I’m coming', isAttending: true, answer: 'yes' },
  { label: 'I can’t make it', isAttending: false, answer: 'no' },
];

export function AttendanceCard({ data, responseId, frozenAnswer }: AttendanceCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { runRequest, isPending } = useRequest();
  const savedChoice = useAttendance(data).currentData?.isAttending;

  function saveChoice(isAttending: boolean): Promise<void> {
    return runRequest(async () => {
      await dispatch(saveIsAttending(data.event.slug, responseId, isAttending));
      showSnackbar({ message: isAttending ? 'You’re on the list' : 'You’re off the list' });
    });
  }

  return (
    <Card gap="medium">
      <SectionHeading
        title="Are you coming?"
        caption={isOffline ? OFFLINE_NOTE : 'This updates the head count.'}
      />
      <Row wrap role="radiogroup" aria-label="Are you coming?">
        {CHOICES.map(({ label, isAttending, answer }) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={
              savedChoice === null ? frozenAnswer === answer : savedChoice === isAttending
            }
            label={label}
            variant="field"
            disabled={isOffline || isPending}
            style={styles.choice}
            onPress={() => saveChoice(isAttending)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});
