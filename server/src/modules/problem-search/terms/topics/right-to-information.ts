import { INQUIRING } from '../concepts/actions.js';
import { PUBLIC_AUTHORITY } from '../concepts/organisations.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const RIGHT_TO_INFORMATION_TERMS: WeightedTerms = {
  decisive: `
    8 1 j, action taken report, answer script, answer sheet, applied for information, cic, cpio,
    deemed refusal, evaluated answer, file notings, first appellate, information act,
    information commission, information officer, inspection of records, jan suchna, jansuchna, pio,
    right to information, rti, spio, state information, suchana adhikar, suchna adhikar,
    suchna ayog, suchna maang, suo motu disclosure, third party info, third party information,
    आर टी आइ, आर टी आई, आरटीआइ, आरटीआई, उत्तर पुस्तिका, जन सूचना, जनसूचना, द्वितीय अपील,
    प्रथम अपील, राज्य सूचना, लोक सूचना, सूचना अधिकार, सूचना अधिकारी, सूचना आयोग, सूचना मांग`,
  strong: `byora, postal order, suchna, ब्योरा, ब्यौरा, सूचना`,
  moderate: `
    attendance register, cut off list, first appeal, fund utilisation, government records, jankari,
    muster roll, note sheet, notesheet, official records, public authority, public records, sic,
    transparency, जानकारी, पारदर्शिता, मस्टर रोल`,
  weak: `
    30 days, 30 din, application, budget, details, find out, info, information, inspect, jawab,
    kharch, pata kar, records, आवेदन, खर्च, जवाब, जानना, पता कर, फाइल, बजट, रिकॉर्ड`,
  situations: [
    [
      `right to information, rti, आरटीआई, सूचना अधिकार`,
      `
        ${NEGATION}, answer, appeal, application, details, file, get, information, jawab, reply,
        through, under, अपील, आवेदन, जवाब`,
    ],
    [
      `${PUBLIC_AUTHORITY}, board, gram sabha, university, ग्राम सभा`,
      `
        ${INQUIRING}, action taken, expenditure, file status, kitna kharch, spending, spent,
        कितना खर्च`,
    ],
    [
      PUBLIC_AUTHORITY,
      `
        bills, budget, details, documents, expenses, file, hisab, hisab kitab, list, muster roll,
        records, tender, दस्तावेज, फाइल, बजट, रिकॉर्ड, सूची, हिसाब, हिसाब किताब`,
      `
        asked, chahiye, copy, dekhna, get, know, maang, nikal, obtain, see, want, चाहिए, देखना,
        नकल, निकाल, मांग`,
    ],
    [
      `information, jankari, suchna, जानकारी, सूचना`,
      `
        30 days, 30 din, 30 दिन, adhuri, appeal, application, applying, charges, copying, denied,
        fee, galat, incomplete, kharch, misleading, not available, not given, refused,
        uplabdh nahi, अधूरी, अपील, आवेदन, उपलब्ध नहीं, खर्च, गलत, भ्रामक, शुल्क`,
    ],
    [`file, muster roll, records, register, फाइल, रजिस्टर`, `dekhna, inspect, want to see, देखना`],
    [
      `budget, funds, grant, kharch, spent, अनुदान, खर्च, बजट`,
      `how much, kaha, kitna, where, कहां, कितना`,
      `${INQUIRING}, know`,
    ],
    [
      `application, complaint, shikayat, आवेदन, शिकायत`,
      `action taken, kya karwai, status, क्या कार्यवाही, क्या कार्रवाई`,
      `${INQUIRING}, kaise, know, कैसे`,
    ],
    [`ask, asked, maang, seek, sought, मांग`, `information, jankari, जानकारी`],
  ],
};
