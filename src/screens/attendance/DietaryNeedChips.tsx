import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { DietaryNeed } from '@/services/api/generated';
import { DIETARY_NEED_LABELS, DIETARY_NEEDS } from '@/utils/attendance';

interface DietaryNeedChipsProps {
  value: DietaryNeed[];
  onChange(value: DietaryNeed[]): void;
}

export function DietaryNeedChips({ value, onChange }: DietaryNeedChipsProps): ReactNode {
  function toggleNeed(need: DietaryNeed): void {
    onChange(value.includes(need) ? value.filter((item) => item !== need) : [...value, need]);
  }

  return (
    <Row wrap>
      {DIETARY_NEEDS.map((need) => (
        <Chip
          key={need}
          role="checkbox"
          aria-checked={value.includes(need)}
          label={DIETARY_NEED_LABELS[need]}
          variant="field"
          onPress={() => toggleNeed(need)}
        />
      ))}
    </Row>
  );
}
