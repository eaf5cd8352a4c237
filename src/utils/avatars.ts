import { avatarColors } from '@/constants/theme';

export function getInitial(name: string): string {
  const initial = /[\p{L}\p{N}\p{Extended_Pictographic}]/u.exec(name)?.[0] ?? '?';
  return initial.toUpperCase();
}

/** Returns an index into `avatarColors`: the sum of the name's code points, modulo their count. */
export function getAvatarColorIndex(name: string): number {
  const sum = [...name].reduce((total, character) => total + (character.codePointAt(0) ?? 0), 0);
  return sum % avatarColors.length;
}
