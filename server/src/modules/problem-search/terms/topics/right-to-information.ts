import { PUBLIC_AUTHORITY } from '../concepts/organisations.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const RIGHT_TO_INFORMATION_TERMS: WeightedTerms = {
  decisive: `
    8 1 j, action taken report, answer script, answer sheet, applied for information, cic, cpio,
    deemed refusal, evaluated answer, file notings, first appellate, information commission,
    information officer, inspection of records, jan suchna, pio, right to information, rti,
    soochna adhikar, spio, suchna adhikar, suchna ayog, suo motu disclosure, आर टी आई, आरटीआई,
    उत्तर पुस्तिका, जन सूचना, द्वितीय अपील, प्रथम अपील, राज्य सूचना, लोक सूचना, सूचना अधिकार,
    सूचना अधिकारी, सूचना आयोग`,
  strong: `byora, postal order, suchna, ब्योरा, ब्यौरा, सूचना`,
  moderate: `first appeal, jankari, public authority, public records, जानकारी`,
  weak: `details, find out, info, information`,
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
        action taken, copy, expenditure, file status, find out, info, information, inspect,
        jankari, pata kar, spending, spent, suchna, want to know, जानकारी, पता कर, ब्यौरा, सूचना`,
    ],
    [
      PUBLIC_AUTHORITY,
      `details, documents, file, hisab, records, दस्तावेज, फाइल, रिकॉर्ड, हिसाब`,
      `asked, know, maang, nikal, obtain, see, want, निकाल, मांग`,
    ],
    [
      `information, jankari, suchna, जानकारी, सूचना`,
      `
        30 days, 30 din, 30 दिन, adhuri, appeal, application, applying, denied, incomplete,
        kharch, अधूरी, अपील, आवेदन, खर्च`,
    ],
    [`file, muster roll, records, register, फाइल, रजिस्टर`, `dekhna, inspect, want to see, देखना`],
  ],
};
