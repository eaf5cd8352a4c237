import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NAME_INPUT_PROPS } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settingsSlice';
import { createTextSchema } from '@/utils/text';

const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH);

export function DefaultNameCard(): ReactNode {
  const dispatch = useAppDispatch();
  const defaultName = useAppSelector((state) => state.settings.defaultName);
  // Null while the name is not being edited.
  const [draftName, setDraftName] = useState<string | null>(null);

  if (draftName === null) {
    return (
      <Card>
        <Row gap="medium">
          <Avatar name={defaultName} size={56} />
          <Column fill accessible>
            <Text variant="caption" color="textMuted">
              Default name
            </Text>
            <Text variant="heading">{defaultName || 'Not set'}</Text>
          </Column>
          <IconButton
            icon="pencil"
            label="Edit default name"
            variant="field"
            onPress={() => setDraftName(defaultName)}
          />
        </Row>
      </Card>
    );
  }

  const result = optionalNameSchema.safeParse(draftName);

  function saveName(): void {
    if (result.success) {
      dispatch(updateSettings({ defaultName: result.data }));
      setDraftName(null);
    }
  }

  return (
    <Card gap="medium">
      <TextField
        {...NAME_INPUT_PROPS}
        autoFocus
        label="Default name"
        value={draftName}
        error={result.error?.issues[0]?.message}
        onChangeText={setDraftName}
        onSubmitEditing={saveName}
      />
      <Row>
        <Button
          fill
          isCompact
          label="Cancel"
          variant="secondary"
          onPress={() => setDraftName(null)}
        />
        <Button fill isCompact label="Save" disabled={!result.success} onPress={saveName} />
      </Row>
    </Card>
  );
}
