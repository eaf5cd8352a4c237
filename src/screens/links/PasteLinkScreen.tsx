import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useDevice } from '@/context/DeviceContext';
import { useOpenEventLink } from '@/hooks/useOpenEventLink';
import { parseEventLink } from '@/utils/eventLinks';

export function PasteLinkScreen(): ReactNode {
  const { clipboard } = useDevice();
  const openEventLink = useOpenEventLink();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function openLinkIn(message: string): void {
    const link = parseEventLink(message);
    if (link) {
      openEventLink(link);
    } else {
      setError('We can’t find a Supperday link in that');
    }
  }

  async function pasteAndOpen(): Promise<void> {
    const pastedText = await clipboard.readText();
    setText(pastedText || text);
    openLinkIn(pastedText);
  }

  const footer = (
    <Footer>
      <Button
        fill
        label="Paste"
        icon="clipboard-outline"
        variant="secondary"
        onPress={pasteAndOpen}
      />
      <Button fill label="Open" onPress={() => openLinkIn(text)} />
    </Footer>
  );

  return (
    <StackScreen title="Open a link" footer={footer}>
      <Card gap="large">
        <SectionHeading
          title="Been invited?"
          caption="Paste the link, or the whole message that it came in."
        />
        <TextField
          label="Link or message"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
          submitBehavior="submit"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={() => openLinkIn(text)}
        />
      </Card>
    </StackScreen>
  );
}
