import type { ReactNode } from 'react';

import { EventLoader } from '@/components/EventLoader';
import { QrCode } from '@/components/QrCode';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { RouteProps } from '@/constants/routes';
import { useCopyText } from '@/hooks/useCopyText';
import type { EventData } from '@/hooks/useEventData';
import { useAppSelector } from '@/store/hooks';
import { selectTokens } from '@/store/selectors';
import { buildPrivateLink } from '@/utils/eventLinks';
import { joinParts } from '@/utils/text';

const TITLE = 'Another device';

export function PrivateLinkScreen({ route }: RouteProps<'PrivateLink'>): ReactNode {
  return (
    <EventLoader slug={route.params.slug} title={TITLE} skeletonHeights={[220, 52]}>
      {(data) => <PrivateLinkContent data={data} />}
    </EventLoader>
  );
}

function PrivateLinkContent({ data }: { data: EventData }): ReactNode {
  const { event, isOrganizer, ownResponse } = data;
  const copyText = useCopyText();
  const tokens = useAppSelector((state) => selectTokens(state, event.slug));
  const link = buildPrivateLink(event.shareUrl, tokens);
  const rights = isOrganizer ? 'edit or delete this event' : 'change your answers';

  // There is no share sheet, because its first suggestion is usually the group chat.
  const footer = (
    <Footer>
      <Button
        fill
        label="Copy private link"
        icon="copy-outline"
        onPress={() => copyText(link, 'Private link copied. Keep it to yourself')}
      />
    </Footer>
  );

  return (
    <StackScreen title={TITLE} footer={footer}>
      <Notice
        icon="warning-outline"
        message={`Don’t post this in the group. Anyone who has it can ${rights}.`}
      />
      <Card gap="large">
        <QrCode value={link} label="QR code of your private link" size={216} />
        <Column gap="small">
          <Text variant="heading" align="center" role="heading">
            Scan it with your other device
          </Text>
          <Text color="textMuted" align="center">
            {joinParts(
              [
                ownResponse && `Carry on as ${ownResponse.name}, in the app or in a browser.`,
                isOrganizer && 'Organising moves with you to any phone that has the app.',
                'This phone keeps working too.',
              ],
              ' ',
            )}
          </Text>
        </Column>
      </Card>
    </StackScreen>
  );
}
