import type { ReactElement } from 'react';

import type { Tone } from '../../constants/theme';
import type { BlogSummary } from '../../stores/savedBlogStore';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const AREA_TILES: Partial<
  Record<NonNullable<BlogSummary['practiceArea']>, { icon: IconName; tone: Tone }>
> = {
  family: { icon: 'people-outline', tone: 'pending' },
  'domestic-violence': { icon: 'shield-outline', tone: 'error' },
  'wills-succession': { icon: 'reader-outline', tone: 'pending' },
  criminal: { icon: 'finger-print-outline', tone: 'error' },
  cyber: { icon: 'phone-portrait-outline', tone: 'info' },
  'cheque-dishonour': { icon: 'cash-outline', tone: 'success' },
  'banking-debt': { icon: 'card-outline', tone: 'success' },
  insurance: { icon: 'umbrella-outline', tone: 'success' },
  tax: { icon: 'calculator-outline', tone: 'success' },
  property: { icon: 'home-outline', tone: 'warning' },
  'rent-tenancy': { icon: 'key-outline', tone: 'warning' },
  'real-estate': { icon: 'business-outline', tone: 'warning' },
  'land-revenue': { icon: 'map-outline', tone: 'warning' },
  consumer: { icon: 'cart-outline', tone: 'info' },
  'medical-negligence': { icon: 'medkit-outline', tone: 'error' },
  'motor-accident': { icon: 'car-outline', tone: 'error' },
  'labour-employment': { icon: 'briefcase-outline', tone: 'primary' },
  'right-to-information': { icon: 'mail-open-outline', tone: 'info' },
};

/** Pictures a blog's practice area. Areas with no picture of their own share the default. */
export function BlogTile({ practiceArea }: Pick<BlogSummary, 'practiceArea'>): ReactElement {
  return <IconTile icon="newspaper-outline" {...(practiceArea && AREA_TILES[practiceArea])} />;
}
