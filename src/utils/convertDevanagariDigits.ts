export { convertDevanagariDigits } from '../../server/src/shared/devanagari-digits';
