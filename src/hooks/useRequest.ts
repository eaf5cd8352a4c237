import { useState } from 'react';

import type { DialogContent } from '@/components/ui/Dialog';
import { useDialog } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { hasErrorCode, isRefusal } from '@/services/api/errors';
import type { ErrorBody } from '@/services/api/generated';

interface RequestRunner {
  /**
   * Runs `action`, and offers to run it again after a timeout or a failure. A refusal goes to
   * `onRefusal`, which by default shows its message.
   */
  runRequest(action: () => Promise<void>, onRefusal?: (error: ErrorBody) => void): Promise<void>;
  /** Shows `dialog`, and runs `action` as `runRequest` does if the person confirms. */
  confirmAndRunRequest(dialog: DialogContent, action: () => Promise<void>): Promise<void>;
  isPending: boolean;
}

export function useRequest(retryMessage = 'That didn’t go through.'): RequestRunner {
  const showDialog = useDialog();
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);

  function showRefusal({ fieldErrors, userMessage }: ErrorBody): void {
    showSnackbar({ message: Object.values(fieldErrors ?? {})[0] ?? userMessage });
  }

  function promptForRetry(error: unknown): Promise<boolean> {
    return showDialog({
      title: getFailureTitle(error),
      message: retryMessage,
      confirmLabel: 'Try again',
      cancelLabel: 'Not now',
    });
  }

  async function runRequest(action: () => Promise<void>, onRefusal = showRefusal): Promise<void> {
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      if (isRefusal(error)) {
        onRefusal(error);
      } else if (await promptForRetry(error)) {
        await runRequest(action, onRefusal);
      }
    }
    setIsPending(false);
  }

  async function confirmAndRunRequest(
    dialog: DialogContent,
    action: () => Promise<void>,
  ): Promise<void> {
    if (await showDialog(dialog)) {
      await runRequest(action);
    }
  }

  return { runRequest, confirmAndRunRequest, isPending };
}

function getFailureTitle(error: unknown): string {
  if (hasErrorCode(error, 'timeout')) {
    return 'That took too long';
  }
  return hasErrorCode(error, 'unreachable') ? 'Can’t reach Supperday' : 'Something went wrong';
}
