import type { LocalizedText } from '../../lib/language.js';

export const editionMessages = {
  editionNotFound: {
    en: 'This act has no import waiting for review.',
    hi: 'इस कानून का कोई इम्पोर्ट जाँच के लिए बाकी नहीं है।',
  },
  editionChanged: {
    en: 'This import changed while you were reviewing it. Check it again, then publish.',
    hi: 'आपकी जाँच के दौरान यह इम्पोर्ट बदल गया। इसे फिर से जाँचकर प्रकाशित करें।',
  },
  editionEmpty: {
    en: 'This import has no sections left to publish.',
    hi: 'इस इम्पोर्ट में प्रकाशित करने के लिए कोई धारा नहीं बची।',
  },
  editedEditionPending: (title: string): LocalizedText => ({
    en: `An earlier import of ${title} has corrections that are not published. Publish or discard it first.`,
    hi: `${title} के पिछले इम्पोर्ट में किए गए सुधार अभी प्रकाशित नहीं हुए हैं। पहले उसे प्रकाशित करें या हटाएँ।`,
  }),
  titleMissing: {
    en: "The text does not give the act's title. Enter the title and import again.",
    hi: 'इस पाठ में कानून का नाम नहीं मिला। नाम लिखकर फिर से इम्पोर्ट करें।',
  },
  yearMissing: {
    en: "The text does not give the act's year. Enter the year and import again.",
    hi: 'इस पाठ में कानून का साल नहीं मिला। साल लिखकर फिर से इम्पोर्ट करें।',
  },
  yearInvalid: {
    en: 'Enter the year as four digits, such as 1955.',
    hi: 'साल चार अंकों में लिखें, जैसे 1955।',
  },
  olderEdition: (editionDate: string, currentDate: string): LocalizedText => ({
    en: `This edition (${editionDate}) is older than the current text (${currentDate}).`,
    hi: `यह संस्करण (${editionDate}) मौजूदा पाठ (${currentDate}) से पुराना है।`,
  }),
  undatedEdition: {
    en: 'This edition is undated, so it may be older than the current text.',
    hi: 'इस संस्करण पर तारीख नहीं है, इसलिए यह मौजूदा पाठ से पुराना हो सकता है।',
  },
  undoesCorrection: (number: string): LocalizedText => ({
    en: `Publishing would undo an editor's correction to section ${number}.`,
    hi: `प्रकाशित करने से धारा ${number} में एडिटर का किया सुधार हट जाएगा।`,
  }),
  sectionsRemoved: (count: number): LocalizedText => ({
    en: `This edition lacks ${count} of the current sections. Their notices and bookmarks would be lost.`,
    hi: `इस संस्करण में मौजूदा धाराओं में से ${count} नहीं हैं। उनकी सूचनाएँ और बुकमार्क हट जाएँगे।`,
  }),
  notesRemoved: (numbers: string): LocalizedText => ({
    en: `These sections would lose amendment notes or state amendments: ${numbers}.`,
    hi: `इन धाराओं से संशोधन के नोट या राज्यों के संशोधन हट जाएँगे: ${numbers}।`,
  }),
  schedulesRemoved: (editionCount: number, currentCount: number): LocalizedText => ({
    en: `This edition has fewer schedules (${editionCount}) than the current text (${currentCount}).`,
    hi: `इस संस्करण में अनुसूचियाँ (${editionCount}) मौजूदा पाठ (${currentCount}) से कम हैं।`,
  }),
};
