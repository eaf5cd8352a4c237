import type { ReactNode } from 'react';

import { PersonRow } from '@/components/PersonRow';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { Attendee } from '@/services/api/generated';
import { DIETARY_NEED_LABELS } from '@/utils/attendance';
import { formatCount, joinParts } from '@/utils/text';

const GROUPS: { status: Attendee['status']; title: string; caption?: string }[] = [
  { status: 'attending', title: 'Coming' },
  { status: 'maybe', title: 'Maybe', caption: 'Not in the head count or the dietary totals.' },
  { status: 'absent', title: 'Not coming' },
];

export function AttendeeGroups({ attendees }: { attendees: Attendee[] }): ReactNode {
  return GROUPS.map(({ status, title, caption }) => {
    const members = attendees.filter((attendee) => attendee.status === status);
    if (members.length === 0) {
      return null;
    }
    return (
      <Card key={status} role="group" aria-label={title} gap="medium">
        <SectionHeading title={`${title} · ${members.length}`} caption={caption} />
        {members.map((attendee) => (
          <AttendeeRow key={attendee.id} attendee={attendee} />
        ))}
      </Card>
    );
  });
}

function AttendeeRow({ attendee }: { attendee: Attendee }): ReactNode {
  const { displayName, guestCount, dietaryNeeds, note } = attendee;
  const guestsAndNeeds = joinParts([
    guestCount > 0 && `+ ${formatCount(guestCount, 'guest')}`,
    ...dietaryNeeds.map((need) => DIETARY_NEED_LABELS[need]),
  ]);
  const details = joinParts([guestsAndNeeds, note && `“${note}”`], '\n');

  return (
    <PersonRow name={displayName}>
      {details !== '' && (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      )}
    </PersonRow>
  );
}
