import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useSnackbar } from '@/context/SnackbarContext';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectEvent, selectIsOrganizer } from '@/store/selectors';
import { forgetDevice } from '@/store/thunks/forgetDevice';
import { joinParts } from '@/utils/text';

export function ForgetDeviceRow(): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { confirmAndRunRequest } = useRequest();
  const message = useAppSelector(selectWarningMessage);

  async function promptToForget(): Promise<void> {
    const dialog = {
      title: 'Forget this device?',
      message,
      confirmLabel: 'Forget this device',
      isDestructive: true,
    };
    await confirmAndRunRequest(dialog, async () => {
      await dispatch(forgetDevice());
      showSnackbar({ message: 'This device was forgotten' });
    });
  }

  return (
    <ListRow
      icon="log-out-outline"
      label="Forget this device"
      isDestructive
      onPress={promptToForget}
    />
  );
}

function selectWarningMessage(state: RootState): string {
  const organizedEvents = Object.values(state.entries)
    .filter(({ slug, unavailableCode }) => !unavailableCode && selectIsOrganizer(state, slug))
    .map(({ slug }) => `• ${selectEvent(state, slug)?.title ?? 'An event that hasn’t loaded'}`);
  return joinParts(
    [
      'Your events and answers stay online, but this phone can no longer change them.',
      organizedEvents.length > 0 &&
        `These events will lose their organiser, unless you use them on another phone:\n${organizedEvents.join('\n')}`,
    ],
    '\n\n',
  );
}
