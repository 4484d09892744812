/** These words ask how an offence is classified: "is 506 bailable". */
export const CLASSIFICATION_WORDS = `
  bail bailable cognizable nonbailable noncognizable triable
  jamanat jamanati zamanat zamanati जमानत जमानती ज़मानत ज़मानती बेल संज्ञेय असंज्ञेय`;

/** Beside one of these words, a number is a section that punishes an offence. */
export const OFFENCE_WORDS = `${CLASSIFICATION_WORDS}
  accused acquittal arrest booked charge chargesheet compoundable conviction fir jail offence
  punishment sentence giraftari saja saza एफआईआर गिरफ्तारी जेल सजा सज़ा`;

/** Beside one of these words, a number is a section of any kind: "got a 138 notice". */
export const PROCEEDING_WORDS = `
  application case complaint filed notice petition proceedings quash summons warrant
  mukadma केस नोटिस मुकदमा वारंट समन`;
