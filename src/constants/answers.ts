import type { Answer } from '@/services/api/generated';

import type { ColorName } from './theme';

interface AnswerStyle {
  label: string;
  icon: 'checkmark' | 'help' | 'close' | 'remove';
  color: ColorName;
  backgroundColor: ColorName;
}

export const ANSWERS: Answer[] = ['yes', 'maybe', 'no'];

/** Each answer has its own icon, so that none depends on colour. */
export const ANSWER_STYLES: Record<Answer | 'none', AnswerStyle> = {
  yes: { label: 'Yes', icon: 'checkmark', color: 'yes', backgroundColor: 'yesSurface' },
  maybe: { label: 'Maybe', icon: 'help', color: 'maybe', backgroundColor: 'maybeSurface' },
  no: { label: 'No', icon: 'close', color: 'no', backgroundColor: 'noSurface' },
  none: { label: 'No answer', icon: 'remove', color: 'textMuted', backgroundColor: 'field' },
};
