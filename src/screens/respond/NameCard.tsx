import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { EventHeading } from '@/components/EventHeading';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextField, NAME_INPUT_PROPS } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EventData } from '@/hooks/useEventData';
import { isSameText } from '@/utils/text';

import type { ResponseFormValues } from './responseForm';

interface NameCardProps {
  data: EventData;
  isReadOnly: boolean;
}

export function NameCard({ data, isReadOnly }: NameCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { control } = useFormContext<ResponseFormValues>();
  const name = useWatch({ control, name: 'name' });
  const { event, results, ownResponse } = data;
  const isSavedName = ownResponse !== null && isSameText(ownResponse.name, name);
  const duplicateRow = results.responses.find((row) => isSameText(row.name, name));

  return (
    <Card gap="medium" style={styles.card}>
      <EventHeading event={event}>
        <Chip
          label="See results"
          variant="field"
          style={styles.resultsButton}
          onPress={() => navigation.navigate('Results', { slug: event.slug })}
        />
      </EventHeading>
      {(ownResponse || !isReadOnly) && (
        <FormTextField
          control={control}
          name="name"
          label="Your name"
          readOnly={isReadOnly}
          {...NAME_INPUT_PROPS}
        />
      )}
      {duplicateRow && !isSavedName && !isReadOnly && (
        <Notice
          icon="person-outline"
          message={`${duplicateRow.name} has already answered. If that was you, choose “Use on another device” where you answered. If not, carry on.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.large },
  resultsButton: { paddingHorizontal: spacing.medium },
});
