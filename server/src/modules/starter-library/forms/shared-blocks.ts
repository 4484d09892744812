import type { Block } from './types.js';

/** An empty label continues the previous field on another line. */
export const CONTACT_LABELS = ['Full name', 'Address', '', 'Phone and email'];

export const NOTICE_PARTIES: Block[] = [
  { kind: 'centered', text: 'By Speed Post with proof of delivery' },
  { kind: 'fields', labels: ['To', 'Address', 'From', 'Address', 'Phone and email'] },
];

export function createSignatureBlock(signer: string): Block {
  return { kind: 'signatures', labels: ['Place', 'Date', `Signature of the ${signer}`] };
}
