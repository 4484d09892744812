import { getWordKey, splitTermList, splitWords } from '../problem-search/words.js';

/** The words of English form titles, each with the other names that people type for it. */
const OTHER_NAMES: Record<string, string> = {
  vakalatnama: 'vakalat nama, वकालतनामा',
  affidavit: 'shapath patra, shapath patr, halafnama, शपथ पत्र, हलफनामा, एफिडेविट',
  application: 'aavedan, arzi, prarthana patra, आवेदन, आवेदन पत्र, अर्जी, प्रार्थना पत्र',
  complaint: 'shikayat, शिकायत, शिकायत पत्र, परिवाद',
  notice: 'नोटिस',
  appeal: 'अपील',
  agreement: 'ikrarnama, anubandh, इकरारनामा, अनुबंध, करार, एग्रीमेंट',
  'rent agreement': 'kirayanama, किरायानामा',
  rent: 'kiraya, किराया, रेंट',
  lease: 'patta, पट्टा',
  sale: 'bainama, बैनामा, बिक्री, विक्रय पत्र',
  gift: 'daan patra, दान पत्र',
  'power of attorney': 'mukhtarnama, मुख्तारनामा',
  will: 'vasiyat, vasiyatnama, वसीयत, वसीयतनामा',
  bail: 'zamanat, जमानत',
  police: 'पुलिस, थाना',
  fir: 'एफआईआर, प्राथमिकी',
  consumer: 'upbhokta, उपभोक्ता',
  'free legal aid': 'free lawyer, free advocate, free vakil, muft vakil, मुफ्त वकील, फ्री वकील',
  'legal aid': 'kanooni madad, kanooni sahayata, कानूनी मदद, कानूनी सहायता, विधिक सहायता',
  free: 'muft, मुफ्त, निःशुल्क',
  legal: 'kanooni, कानूनी, लीगल',
  cheque: 'check, chek, चेक',
  bounce: 'बाउंस',
  deposit: 'डिपॉजिट, सिक्योरिटी',
  salary: 'tankhwah, vetan, तनख्वाह, वेतन, सैलरी',
  divorce: 'talaq, तलाक',
  rti: 'आरटीआई, सूचना का अधिकार',
};

/** Two words and their compound share a key: "शपथ पत्र" and "शपथपत्र". */
function getNameKey(words: string[]): string {
  return getWordKey(words.join(''));
}

const englishNamesByKey = new Map(
  Object.entries(OTHER_NAMES).flatMap(([englishName, names]) =>
    splitTermList(names).map((name) => [getNameKey(splitWords(name)), englishName] as const),
  ),
);

/** Returns `text` in the words of English form titles, or null if it has none of their other names. */
export function translateFormWords(text: string): string | null {
  const words = splitWords(text);
  const translatedWords: string[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const [word = '', nextWord] = words.slice(index);
    const compoundName = nextWord && englishNamesByKey.get(getNameKey([word, nextWord]));
    if (compoundName) index += 1;
    translatedWords.push(compoundName || englishNamesByKey.get(getNameKey([word])) || word);
  }
  const translation = translatedWords.join(' ');
  return translation === words.join(' ') ? null : translation;
}
