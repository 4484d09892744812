export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

/** A phone with a display cutout and a home indicator. */
export const STANDARD_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
