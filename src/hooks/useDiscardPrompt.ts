import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '@/context/DialogContext';

import { useAppNavigation } from './useAppNavigation';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen closes with unsaved edits. Call `skipPrompt` once they are saved. */
export function useDiscardPrompt(
  hasUnsavedEdits: boolean,
  onDiscarded?: () => void,
): { skipPrompt(): void } {
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  // A ref, because the screen closes before a state change could render.
  const shouldPrompt = useRef(true);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (!shouldPrompt.current) {
      navigation.dispatch(data.action);
    } else if (await showDialog(DISCARD_DIALOG)) {
      onDiscarded?.();
      navigation.dispatch(data.action);
    }
  });

  function skipPrompt(): void {
    shouldPrompt.current = false;
  }

  return { skipPrompt };
}
