import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useSnackbar } from '@/context/SnackbarContext';
import type { EventData } from '@/hooks/useEventData';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequest } from '@/hooks/useRequest';
import type { MenuOptionTally } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteMenuOption, toggleVote } from '@/store/thunks/menu';
import { isEventExpired } from '@/utils/eventStatus';

import { canDeleteOption } from './menuRights';
import { VoteRow } from './VoteRow';

interface MenuOptionItemProps {
  data: EventData;
  option: MenuOptionTally;
  isEditing: boolean;
}

export function MenuOptionItem({ data, option, isEditing }: MenuOptionItemProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { runRequest, confirmAndRunRequest } = useRequest();
  const pendingVote = useAppSelector((state) => state.pendingVotes[option.id]);
  const { event, ownResponse } = data;
  const vote = pendingVote ?? {
    hasVoted: ownResponse?.votedOptionIds.includes(option.id) ?? false,
    voteCount: option.voteCount,
  };

  function sendVote(): Promise<void> {
    return runRequest(() => dispatch(toggleVote(event.slug, option.id, vote)));
  }

  async function promptToDelete(): Promise<void> {
    const dialog = {
      title: `Delete ${option.label}?`,
      message: 'It comes off the menu for everyone, with its votes.',
      confirmLabel: 'Delete dish',
      isDestructive: true,
    };
    await confirmAndRunRequest(dialog, async () => {
      await dispatch(deleteMenuOption(event.slug, option.id));
      showSnackbar({ message: 'Dish deleted' });
    });
  }

  return (
    <Row>
      <VoteRow
        {...vote}
        label={option.label}
        responseCount={event.responseCount}
        disabled={isOffline || isEventExpired(event)}
        onToggle={ownResponse ? sendVote : undefined}
      />
      {isEditing && canDeleteOption(data, option) && (
        <IconButton
          icon="trash-outline"
          label={`Delete ${option.label}`}
          variant="destructive"
          disabled={isOffline}
          onPress={promptToDelete}
        />
      )}
    </Row>
  );
}
