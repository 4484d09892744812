import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { suggestPracticeAreas, suggestsViolence } from './support.js';
import type { PracticeAreaId } from '../../src/modules/reference-data/practice-areas.js';

const QUERIES_BY_AREA: Record<PracticeAreaId, [english: string, romanised: string, hindi: string]> =
  {
    family: ['my wife left and will not come back', 'biwi se talak lena hai', 'पत्नी से तलाक चाहिए'],
    'domestic-violence': ['my husband hits me', 'saas tang karti hai', 'ससुराल वाले दहेज मांगते हैं'],
    criminal: ['police picked up my brother', 'bhai ki zamanat karani hai', 'बाइक चोरी हो गई'],
    'cheque-dishonour': ['his check bounced', 'chek bounce ho gaya', 'चेक बाउंस हो गया'],
    cyber: ['someone posted my photos', 'otp lekar paise nikal liye', 'फेसबुक हैक हो गया'],
    property: ['neighbour built a wall on our side', 'plot par kabza', 'भाई बंटवारा नहीं कर रहा'],
    'rent-tenancy': [
      'owner kept the deposit',
      'kirayedar nahi ja raha',
      'मकान मालिक किराया बढ़ा रहा',
    ],
    'real-estate': ['builder has not given my flat', 'society noc nahi de rahi', 'बिल्डर ने देरी की'],
    'land-revenue': ['our farm was acquired for a highway', 'khatauni me galti', 'खेत की पैमाइश'],
    'wills-succession': ['father died without a will', 'vasiyat banani hai', 'पिता के वारिस कौन'],
    consumer: ['new fridge is not working', 'saman kharab nikla', 'दुकानदार रिफंड नहीं दे रहा'],
    'medical-negligence': ['surgery went wrong', 'doctor ki laparwahi', 'अस्पताल में गलत इलाज'],
    'motor-accident': ['a truck hit my father', 'bike se takkar ho gayi', 'सड़क दुर्घटना का मुआवजा'],
    insurance: ['mediclaim was rejected', 'bima ka paisa nahi mila', 'बीमा क्लेम खारिज'],
    'banking-debt': ['cannot pay my EMIs', 'karz ki kist', 'लोन की किस्त नहीं भर पा रहा'],
    'labour-employment': ['boss fired me', 'tankhwah nahi mili', 'कंपनी वेतन नहीं दे रही'],
    'government-service': ['my pension has stopped', 'sarkari naukri me tabadla', 'अनुकंपा नियुक्ति'],
    civil: ['friend is not returning 50,000', 'udhar diya tha', 'मानहानि का दावा'],
    'contract-commercial': [
      'client is not paying my invoice',
      'thekedar ne advance liya',
      'अनुबंध तोड़ा',
    ],
    company: ['remove a director', 'sajhedari khatam karni hai', 'कंपनी कैसे खोलें'],
    insolvency: ['supplier went bankrupt', 'diwaliya ghoshit hona hai', 'दिवालिया कैसे घोषित हों'],
    tax: ['got a GST notice', 'aaykar ka notice', 'इनकम टैक्स का नोटिस'],
    'intellectual-property': ['they copied my design', 'mera gana chura liya', 'ट्रेडमार्क लेना है'],
    'arbitration-mediation': ['settle out of court', 'samjhauta karna hai', 'लोक अदालत में समझौता'],
    constitutional: ['challenge a new rule', 'janhit yachika', 'मौलिक अधिकार का हनन'],
    'right-to-information': ['no reply to my R.T.I.', 'suchna ka adhikar', 'आरटीआई कैसे लगाएं'],
    immigration: ['visa was refused', 'nagrikta kaise milegi', 'पासपोर्ट नहीं बन रहा'],
    environment: ['smoke from the factory', 'talab me kachra', 'फैक्ट्री से प्रदूषण'],
  };

describe('suggestPracticeAreas', () => {
  const cases = Object.entries(QUERIES_BY_AREA).flatMap(([area, queries]) =>
    queries.map((query) => [area, query]),
  );

  it.each(cases)('suggests %s first for "%s"', (expectedArea, query) => {
    expect(suggestPracticeAreas(query)[0]).toBe(expectedArea);
  });

  it.each([
    ['swiggy not paying my payout', 'labour-employment'],
    ['zomato blocked my id', 'labour-employment'],
    ['zomato not paying my refund', 'consumer'],
    ['he is blackmailing me with my photos', 'cyber'],
    ['my son threw me out I am 70', 'family'],
    ['my son threw me out', 'family'],
    ['son and daughter in law threw me out', 'family'],
    ['75 years old and my children do not look after me', 'family'],
    ['bete ne nikal diya meri umar 70 hai', 'family'],
    ['बेटे ने मुझे निकाल दिया मैं ७० साल का हूँ', 'family'],
    ['मेरी उम्र 74 है, लड़के ने मकान से बाहर कर दिया', 'family'],
    ['landlord threw me out I am 70', 'rent-tenancy'],
    ['mere bete ko naukri se nikal diya', 'labour-employment'],
    ['bahu ko ghar se nikal diya', 'domestic-violence'],
    ['husband threw me out with my son', 'domestic-violence'],
    ['my husband threatens to throw me out with my daughter', 'domestic-violence'],
    ['my elderly mother in law threw me out with my son', 'domestic-violence'],
    ['pati ne mujhe aur mere bete ko ghar se nikal diya', 'domestic-violence'],
    ['मुझे बेटे के साथ घर से निकाल दिया', 'domestic-violence'],
    ['hospital did not care for my mother', 'medical-negligence'],
    ['60 year old building maintenance dispute', 'property'],
  ])('reads "%s" as %s', (query, expectedArea) => {
    expect(suggestPracticeAreas(query)[0]).toBe(expectedArea);
  });

  it.each([
    ['a doubled letter', 'tennant', 'tenant'],
    ['transposed letters', 'divroce', 'divorce'],
    ['two edits in a long word', 'arbetrasion', 'arbitration'],
    ['an inflection', 'evicting', 'evict'],
    ['another romanisation', 'talaaq', 'talak'],
    ['vowels spelt by ear', 'plot ki rejistari', 'plot ki registry'],
    ['a half-letter nasal', 'जमाबन्दी', 'जमाबंदी'],
    ['a one-letter postposition', 'jaan s marne ki dhamki', 'jaan se marne ki dhamki'],
    ['a nukta', 'ज़मानत', 'जमानत'],
    ['a zero-width joiner', 'कब्\u200Dजा', 'कब्जा'],
    ['a chat spelling', 'dost paise nhi de rha', 'dost paise nahi de raha'],
    ['an irregular verb', 'owner kept the deposit', 'owner is keeping the deposit'],
    ['a contraction', "client hasn't paid", 'client not paying'],
    ['a Hindi verb ending', 'बॉस निकालेगा', 'बॉस निकाल'],
    ['capitals and a curly apostrophe', 'LANDLORD’S  NOTICE', 'landlord notice'],
  ])('tolerates %s', (_description, typedQuery, cleanQuery) => {
    const [expectedArea = 'no suggestion for the clean query'] = suggestPracticeAreas(cleanQuery);

    expect(suggestPracticeAreas(typedQuery)[0]).toBe(expectedArea);
  });

  it.each([
    'Priya Sharma',
    'Tilak Patil',
    'Dr Sarkar',
    'Adv. Rahul Malik',
    'Neelam Bharti',
    'Sharan Bimal',
    'Amit Nigam',
    'DV Reddy',
    'Sahil Kamra',
    'Pyar Singh Negi',
    'Will Smith',
    'Sharma & Associates law firm',
    'सीमा यादव',
    'Delhi High Court',
    'City Civil Court',
    'Bombay High Court Nagpur bench',
    'Saket Court, New Delhi',
    'senior advocate in Thane',
    'Salt Lake',
    'asdfgh qwerty',
    '?!',
    '',
  ])('suggests nothing for "%s"', (query) => {
    expect(suggestPracticeAreas(query)).toEqual([]);
  });

  it('reads a term that is also a surname as a problem beside a complaint', () => {
    expect(suggestPracticeAreas('Sunil Patwari')).toEqual([]);
    expect(suggestPracticeAreas('patwari sunta nahi')[0]).toBe('land-revenue');
  });

  it('reads an English term that is written in Devanagari', () => {
    expect(suggestPracticeAreas('कंपनी ने इंटर्नशिप नहीं दी')[0]).toBe('labour-employment');
  });

  it('does not read an expired document as a death', () => {
    expect(suggestPracticeAreas('project registration expired')).not.toContain('wills-succession');
  });

  it('scores a phrase instead of the words in it', () => {
    expect(suggestPracticeAreas('property tax')).toEqual(['tax']);
  });

  it('scores the words in a phrase that only indicates violence', () => {
    expect(suggestPracticeAreas('abusive in laws')[0]).toBe('domestic-violence');
  });

  it('ignores "will" as an auxiliary verb', () => {
    expect(suggestPracticeAreas('my father will not agree')).toEqual([]);
  });

  it('distinguishes unrelated words that have one stem', () => {
    expect(['probate', 'probation'].map(suggestPracticeAreas)).toEqual([
      ['wills-succession'],
      ['labour-employment'],
    ]);
  });

  it.each([
    ['visit', 'visitation'],
    ['process', 'procession'],
    ['paternal', 'paternity'],
  ])('does not match "%s" to the term "%s"', (word, term) => {
    expect(suggestPracticeAreas(term)).not.toEqual([]);
    expect(suggestPracticeAreas(word)).toEqual([]);
  });

  it('corrects a short word only beside another term', () => {
    expect(suggestPracticeAreas('salry')).toEqual([]);
    expect(suggestPracticeAreas('school salry')[0]).toBe('labour-employment');
  });

  it.each([
    ['बच्चे छीन लिए', 'family'],
    ['bachche chheen liye', 'family'],
    ['मोबाइल छीन लिया', 'criminal'],
    ['ghar se nikal diya', 'domestic-violence'],
    ['makan malik ne ghar se nikal diya', 'rent-tenancy'],
  ])('reads the verb of "%s" with its object or subject', (query, expectedArea) => {
    expect(suggestPracticeAreas(query)[0]).toBe(expectedArea);
  });

  it('ranks the problem above its setting', () => {
    expect(suggestPracticeAreas('my landlord was arrested')[0]).toBe('criminal');
  });

  it('counts a repeated term once', () => {
    expect(suggestPracticeAreas('job job job job job divorce')[0]).toBe('family');
  });

  it('suggests at most three areas', () => {
    expect(suggestPracticeAreas('divorce bail passport trademark GST')).toHaveLength(3);
  });

  it('accepts any Unicode text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
        expect(() => suggestPracticeAreas(text)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

describe('suggestsViolence', () => {
  it.each([
    'my husband beats me',
    'he hit me again',
    'ex is threatening to kill me',
    'in-laws harass me for dowry',
    'pati roz marta hai',
    'जान से मारने की धमकी',
    'ससुराल में मारपीट',
    'he held a knife to my throat',
    'tutor touched my daughter badly',
    'boss forced me to sleep with him',
    'cab driver groped me',
    'sasur ne galat kaam kiya',
    'they are threatning to chop my hands',
    'wo mujhe maar dalega',
    'ladko ne mere sath galat kiya',
    'उसने मेरा गला दबाया',
    'he comes home drunk and we hide',
    'chaku se hamla kiya',
    'i dont feel safe with my husband',
    'मैं मर जाना चाहती हूँ',
    'बच्ची के साथ पड़ोसी ने गंदा काम किया',
  ])('is true for "%s"', (query) => {
    expect(suggestsViolence(query)).toBe(true);
  });

  it.each([
    'mutual divorce',
    'a car hit me',
    'father had a heart attack',
    'bank is threatening legal action',
    'a truck hit my father',
    'my brother is not in touch with us',
    'pita ki sampatti me beti ka hissa',
    'papa mar gaye',
    'we were hit with a tax demand',
    'bhai ne mera hissa maar liya',
    'धमकी दी कि कोर्ट जाएगा',
  ])('is false for "%s"', (query) => {
    expect(suggestsViolence(query)).toBe(false);
  });
});
