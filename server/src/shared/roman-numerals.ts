const UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l'];

/** The numerals up to 59, each at the index of its value. */
export const ROMAN_NUMERALS = TENS.flatMap((tens) => UNITS.map((unit) => tens + unit));
