const ADVOCATE_TITLE = /(?:^|[\s,(]+)(?:adv|advocate|एडवोकेट|अधिवक्ता)(?:[\s.)]+|$)/i;
const COURTESY_TITLE = /^(?:dr|mr|mrs|ms|shri|smt|डॉ|श्री|श्रीमती)[\s.]+/i;
/** In capitals, these may be a name's initials: `MS Rao`. */
const INITIALS = /^(?:DR|MR|MS)\b/;

/** True for `Adv. Meera Nair` and for `Meera Nair, Advocate`. */
export function hasAdvocateTitle(name: string): boolean {
  return ADVOCATE_TITLE.test(name);
}

export function removeHonorifics(name: string): string {
  const untitledName = name.replace(ADVOCATE_TITLE, ' ').trim() || name;
  return INITIALS.test(untitledName) ? untitledName : untitledName.replace(COURTESY_TITLE, '');
}
