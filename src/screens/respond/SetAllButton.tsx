import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ANSWER_STYLES, ANSWERS } from '@/constants/answers';
import { useDevice } from '@/context/DeviceContext';
import type { Answer } from '@/services/api/generated';

export function SetAllButton({ onSelect }: { onSelect(answer: Answer | null): void }): ReactNode {
  const { haptics } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAnswer(answer: Answer | null): void {
    haptics.playSelection();
    onSelect(answer);
    setIsSheetOpen(false);
  }

  return (
    <View>
      <Chip label="Set all" trailingIcon="chevron-down" onPress={() => setIsSheetOpen(true)} />
      <Sheet
        title="Set all dates"
        subtitle="Then change the ones that differ."
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View>
          {ANSWERS.map((answer) => (
            <View key={answer}>
              <ListRow
                icon={`${ANSWER_STYLES[answer].icon}-circle-outline`}
                label={`${ANSWER_STYLES[answer].label} to all`}
                onPress={() => selectAnswer(answer)}
              />
              <Divider />
            </View>
          ))}
          <ListRow icon="remove-circle-outline" label="Clear" onPress={() => selectAnswer(null)} />
        </View>
      </Sheet>
    </View>
  );
}
