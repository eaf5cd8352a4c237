import { useRef } from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useSnackbar } from '@/context/SnackbarContext';
import type { ErrorBody } from '@/services/api/generated';

import { useAppNavigation } from './useAppNavigation';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useRequest } from './useRequest';

interface SubmissionOptions<Values, Result> {
  /** Runs after validation. Resolving to false cancels the submission. */
  confirmValues?(values: Values): Promise<boolean>;
  saveValues(values: Values): Promise<Result>;
  /** Leaves the screen. It is not called if the person has already left. */
  onSaved(result: Result): void;
  onDiscarded?(): void;
  /** A read-only form closes without a prompt. */
  isReadOnly?: boolean;
}

export interface FormSubmission {
  submitForm(): Promise<void>;
  isSaving: boolean;
  /** Whether a submission has failed on a field that is still invalid. */
  hasFieldErrors: boolean;
}

/** `resetOptions` with which a refetch updates only the fields that the person has not edited. */
export const KEEP_EDITS = { keepDirtyValues: true, keepDirty: true };

/** Saves a form, shows the server's errors beside its fields, and asks before edits are discarded. */
export function useFormSubmission<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  {
    confirmValues,
    saveValues,
    onSaved,
    onDiscarded,
    isReadOnly = false,
  }: SubmissionOptions<Values, Result>,
): FormSubmission {
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { haptics } = useDevice();
  const { runRequest, isPending } = useRequest('Nothing you entered is lost.');
  // A second tap can arrive during validation, before `isPending` disables the button.
  const isSubmitting = useRef(false);
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const { skipPrompt } = useDiscardPrompt(isDirty && !isReadOnly, onDiscarded);

  function showRefusal({ fieldErrors, userMessage }: ErrorBody): void {
    const formErrors = Object.entries(fieldErrors ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    formErrors.forEach(([name, message]) => form.setError(name as FieldPath<Values>, { message }));
    if (formErrors.length === 0) {
      showSnackbar({ message: userMessage });
    }
  }

  async function saveAndLeave(values: Values): Promise<void> {
    Keyboard.dismiss();
    const result = await saveValues(values);
    haptics.playSuccess();
    if (navigation.isFocused()) {
      skipPrompt();
      onSaved(result);
    } else {
      form.reset(values, { keepDirtyValues: false, keepDirty: false });
    }
  }

  async function confirmAndSave(values: Values): Promise<void> {
    if (!confirmValues || (await confirmValues(values))) {
      await runRequest(() => saveAndLeave(values), showRefusal);
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    await form.handleSubmit(confirmAndSave)();
    isSubmitting.current = false;
  }

  return {
    submitForm,
    isSaving: isPending,
    hasFieldErrors: isSubmitted && Object.keys(errors).length > 0,
  };
}
