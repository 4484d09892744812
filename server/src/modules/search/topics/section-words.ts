/** Beside one of these words, a number is a section that punishes an offence: "is 506 bailable". */
export const OFFENCE_WORDS = `
  accused acquittal arrest bail bailable booked charge chargesheet cognizable compoundable conviction
  fir jail nonbailable offence punishment sentence
  giraftari jamanat jamanati saja saza zamanat zamanati
  एफआईआर गिरफ्तारी जमानत जमानती ज़मानत ज़मानती जेल बेल सजा सज़ा`;

/** Beside one of these words, a number is a section of any kind: "got a 138 notice". */
export const PROCEEDING_WORDS = `
  application case complaint filed notice petition proceedings quash summons warrant
  mukadma केस नोटिस मुकदमा वारंट समन`;
