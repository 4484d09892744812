const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** A Hindi keyboard types ४२० for 420. */
export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}
