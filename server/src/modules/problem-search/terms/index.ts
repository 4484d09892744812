import type { TermsByTopic } from './types.js';

export const TERMS_BY_TOPIC: TermsByTopic = {
  family: { decisive: 'divorce, talak, तलाक' },
  'rent-tenancy': { decisive: 'landlord, tenant', strong: 'deposit' },
  'cheque-dishonour': { decisive: 'cheque' },
  violence: { decisive: 'beats me' },
};
