import { removeHonorifics } from '../../server/src/shared/honorifics';
import { AVATAR_COLORS, type ColorPair } from '../constants/theme';

export function getInitials(name: string): string {
  const words = removeHonorifics(name.trim()).split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** The same name has the same colours on every screen. */
export function getAvatarColors(name: string): ColorPair {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
