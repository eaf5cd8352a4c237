import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Null hides the snackbar. */
type ShowSnackbar = (content: SnackbarContent | null) => void;

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarContentContext = createContext<SnackbarContent | null>(null);

/** Holds the current message across navigation. The focused screen draws it above its footer. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const duration = content.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setContent(null), duration);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ShowSnackbarContext value={setContent}>
      <SnackbarContentContext value={content}>{children}</SnackbarContentContext>
    </ShowSnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, 'ShowSnackbarContext');
}

export function useSnackbarContent(): SnackbarContent | null {
  return useContext(SnackbarContentContext);
}
