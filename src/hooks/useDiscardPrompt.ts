import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useDialog } from '@/context/DialogContext';

import { useAppNavigation } from './useAppNavigation';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen closes with unsaved edits. Call `skipPrompt` to close it after a save. */
export function useDiscardPrompt(
  hasUnsavedEdits: boolean,
  onDiscarded?: () => void,
): { skipPrompt(): void } {
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  // Aborted by a save, which can finish while the prompt is showing.
  const [promptController] = useState(() => new AbortController());

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (promptController.signal.aborted) {
      navigation.dispatch(data.action);
    } else if (await showDialog(DISCARD_DIALOG, promptController.signal)) {
      onDiscarded?.();
      navigation.dispatch(data.action);
    }
  });

  return { skipPrompt: () => promptController.abort() };
}
