import type { BodyOf } from '../../../src/services/api/types';

const authorName = 'Pairvi samples';

export const SAMPLE_ARTICLES: BodyOf<'POST /editor/blogs'>[] = [
  {
    title: 'How to read a section of an act',
    authorName,
    tags: ['Basics'],
    sectionLinks: ['2', '6'].map((sectionNumber) => ({
      actTitle: 'Sample Tenancy Act',
      actYear: 2024,
      sectionNumber,
    })),
    published: true,
    bodyMarkdown: `
A section is easier to follow once you know its parts. This article takes section 6 of the Sample Tenancy Act, which is invented, as its example.

## The parts

- A **sub-section** has a number in brackets, such as (2), and states one rule.
- A **clause** has a letter, such as (a), and is one item of a list.
- A **proviso** begins "Provided that". It makes an exception or adds a condition.
- An **explanation** says what a word means in that section.

## Three habits

1. Read to the end. A proviso can reverse what came before it.
2. Look up the definitions, which are usually in section 2.
3. Check that the section is in force and that the act has not been repealed.

> "Shall" usually imposes a duty. "May" usually gives a choice.
`,
  },
  {
    title: 'वकील से पहली मुलाक़ात की तैयारी कैसे करें',
    authorName,
    tags: ['बुनियादी बातें'],
    published: true,
    bodyMarkdown: `
थोड़ी तैयारी से पहली मुलाक़ात में ही आपकी बात साफ़ हो जाती है और समय बचता है।

## साथ क्या ले जाएँ

- सारे काग़ज़ों की कॉपी, तारीख़ के क्रम में
- एक पन्ने पर लिखा हुआ कि कब क्या हुआ
- कोई नोटिस या समन मिला हो, तो वह और उसका लिफ़ाफ़ा

## क्या पूछें

1. मेरे पास कौन-कौन से रास्ते हैं?
2. क्या कोई समय-सीमा निकलने वाली है?
3. फ़ीस और बाक़ी ख़र्च कितना होगा?
`,
  },
  {
    title: 'What happens at a first hearing',
    authorName,
    tags: ['Basics'],
    published: false,
    bodyMarkdown:
      'A first hearing is usually short. The court checks that the other side has been told of the case, and fixes the next date.',
  },
];
