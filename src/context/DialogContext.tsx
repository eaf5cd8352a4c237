import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Dialog, type DialogContent } from '@/components/ui/Dialog';

import { useRequiredContext } from './useRequiredContext';

/** Resolves to true if the person confirms. Aborting `signal` cancels the dialog. */
type ShowDialog = (content: DialogContent, signal?: AbortSignal) => Promise<boolean>;

interface QueuedDialog {
  content: DialogContent;
  closeDialog(isConfirmed: boolean): void;
}

const DialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [[dialog], setQueue] = useState<QueuedDialog[]>([]);

  const showDialog = useCallback<ShowDialog>((content, signal) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function closeDialog(isConfirmed: boolean): void {
        resolve(isConfirmed);
        setQueue((queue) => queue.filter((item) => item.closeDialog !== closeDialog));
      }

      signal?.addEventListener('abort', () => closeDialog(false));
      setQueue((queue) => [...queue, { content, closeDialog }]);
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      {/* Flattening or unflattening this view would reattach every native screen inside it. */}
      <View style={styles.content} aria-hidden={dialog !== undefined} collapsable={false}>
        {children}
      </View>
      {dialog && <Dialog {...dialog.content} onClose={dialog.closeDialog} />}
    </DialogContext>
  );
}

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
