import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_OPTION_COUNT, MAX_OPTION_LABEL_LENGTH } from '@/constants/limits';
import { radii, sizes, spacing } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useTheme } from '@/context/ThemeContext';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import type { EventData } from '@/hooks/useEventData';
import { OFFLINE_NOTE, useIsOffline } from '@/hooks/useIsOffline';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/store/hooks';
import { addMenuOption } from '@/store/thunks/menu';
import { createTextSchema, isSameText } from '@/utils/text';

const labelSchema = createTextSchema(MAX_OPTION_LABEL_LENGTH, 'Enter a dish');

interface AddOptionFooterProps {
  data: EventData;
  onAdded(): void;
}

export function AddOptionFooter({
  data: { event, menu },
  onAdded,
}: AddOptionFooterProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const { runRequest, isPending } = useRequest();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const isFull = menu.options.length >= MAX_OPTION_COUNT;
  const note = isOffline ? OFFLINE_NOTE : isFull && 'The menu is full';
  const canSubmit = !note && !isPending;
  useDiscardPrompt(text.trim() !== '');

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  async function addOption(): Promise<void> {
    const { data: label, error: labelError } = labelSchema.safeParse(text);
    if (labelError) {
      setError(labelError.issues[0]?.message);
    } else if (menu.options.some((option) => isSameText(option.label, label))) {
      setError('That’s already on the menu');
    } else {
      await runRequest(async () => {
        await dispatch(addMenuOption(event.slug, label));
        // Text typed while the request was in flight is kept.
        setText((currentText) => (currentText === text ? '' : currentText));
        haptics.playSuccess();
        onAdded();
        showSnackbar({ message: `${label} is on the menu` });
      });
    }
  }

  return (
    <Footer note={note} error={error}>
      <Row fill style={[styles.field, { backgroundColor: colors.field }]}>
        <TextInput
          aria-label="Suggest a dish"
          placeholder="Suggest a dish"
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          style={styles.input}
          onChangeText={changeText}
          onSubmitEditing={canSubmit ? addOption : undefined}
        />
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {menu.options.length} of {MAX_OPTION_COUNT}
        </Text>
      </Row>
      <IconButton
        icon="add"
        label="Add dish"
        variant="primary"
        size={sizes.control}
        disabled={!canSubmit}
        onPress={addOption}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: 0,
    minHeight: sizes.control,
    paddingRight: spacing.large,
    borderRadius: radii.full,
  },
  input: { flex: 1, width: 0 },
});
