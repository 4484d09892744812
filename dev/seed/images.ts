import sharp from 'sharp';
import { createUpload } from './uploads';

export type HairLength = 'long' | 'short';

const BACKGROUND_COLORS = [
  '#CFE6EE',
  '#F6E3C5',
  '#DCE3F7',
  '#D8EBD9',
  '#F1DAD7',
  '#E6DCF2',
  '#EFEBD2',
];
const SKIN_COLORS = ['#C98E62', '#A96F47', '#DBA579', '#8F5A38'];
const HAIR_COLORS = ['#1F1A1C', '#33241E', '#56545A'];

const GLASSES = `
  <g fill="none" stroke="#26222B" stroke-width="1">
    <rect x="37" y="39" width="11" height="8" rx="3" />
    <rect x="52" y="39" width="11" height="8" rx="3" />
    <path d="M48 42h4" />
  </g>`;

async function renderPngUpload(svg: string, fileName: string): Promise<FormData> {
  return createUpload(await sharp(Buffer.from(svg)).png().toBuffer(), fileName);
}

/** Draws an advocate in a black coat and white bands. `variant` selects the colours and glasses. */
export function createPortraitUpload(hairLength: HairLength, variant: number): Promise<FormData> {
  const [background, skin, hair] = [BACKGROUND_COLORS, SKIN_COLORS, HAIR_COLORS].map(
    (colors) => colors[variant % colors.length],
  );
  const isLong = hairLength === 'long';
  const backHair = isLong ? 'M29 42a21 24 0 0 1 42 0l3 30H26z' : 'M32 44a18 25 0 0 1 36 0z';
  const frontHair = isLong
    ? 'M32 45q0-24 18-24t18 24q-12-5-18-16q-6 11-18 16z'
    : 'M33 41q-2-21 17-21t17 21q-3-5-4-10q-12 4-25 0q-2 6-5 10z';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${background}" />
      <path d="${backHair}" fill="${hair}" />
      <path d="M12 100q2-26 28-30h20q26 4 28 30z" fill="#1C1F2A" />
      <path d="M40 69h20l-4 31H44z" fill="#E4E8EF" />
      <path d="M43 56h14v13q-7 7-14 0z" fill="${skin}" />
      <path d="M43 56h14v9q-7 4-14 0z" opacity="0.15" />
      <path d="M48 74h4l4 16h-5l-1-10l-1 10h-5z" fill="#FFFFFF" />
      <ellipse cx="50" cy="43" rx="16.5" ry="20" fill="${skin}" />
      <path d="${frontHair}" fill="${hair}" />
      <circle cx="43" cy="43" r="1.5" fill="#26222B" />
      <circle cx="57" cy="43" r="1.5" fill="#26222B" />
      <path d="M45 54q5 4 10 0M49 49h2" fill="none" stroke="#5E3023" stroke-linecap="round" />
      ${variant % 11 < 3 ? GLASSES : ''}
    </svg>`;
  return renderPngUpload(svg, 'portrait.png');
}

export function createCertificateUpload(name: string, enrolmentNo: string): Promise<FormData> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="850">
      <rect width="1200" height="850" fill="#FBF7EC" />
      <rect x="40" y="40" width="1120" height="770" fill="none" stroke="#0B4D64" stroke-width="8" />
      <g font-family="serif" font-size="36" text-anchor="middle" fill="#0F172A">
        <text x="600" y="200" font-size="64">Certificate of Enrolment</text>
        <text x="600" y="400" font-size="56" font-weight="bold">${name}</text>
        <text x="600" y="490">Enrolment number ${enrolmentNo}</text>
        <text x="600" y="720" fill="#991B1B">SAMPLE: not issued by any bar council</text>
      </g>
    </svg>`;
  return renderPngUpload(svg, 'certificate.png');
}
