import { useDevice } from '@/context/DeviceContext';
import { useSnackbar } from '@/context/SnackbarContext';

export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { clipboard, haptics } = useDevice();
  const showSnackbar = useSnackbar();

  return async (text, successMessage) => {
    await clipboard.writeText(text);
    haptics.playSuccess();
    showSnackbar({ message: successMessage });
  };
}
