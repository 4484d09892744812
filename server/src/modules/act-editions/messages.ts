import type { LocalizedText } from '../../lib/language.js';
import type { UnitName } from '../../shared/find-citations.js';
import { formatSectionList } from '../acts/section-names.js';

function formatDayFirst(isoDate: string): string {
  return isoDate.split('-').reverse().join('/');
}

export const editionMessages = {
  editionNotFound: {
    en: 'This act has no import waiting for review.',
    hi: 'इस कानून का कोई इम्पोर्ट जाँच के लिए बाकी नहीं है।',
  },
  editionChanged: {
    en: 'This import changed while you were reviewing it. Check it again, then publish.',
    hi: 'आपकी जाँच के दौरान यह इम्पोर्ट बदल गया। इसे फिर से जाँचकर पब्लिश करें।',
  },
  editionEmpty: {
    en: 'This import has no sections left to publish.',
    hi: 'इस इम्पोर्ट में पब्लिश करने के लिए कोई धारा नहीं बची।',
  },
  editedEditionPending: (title: string): LocalizedText => ({
    en: `An earlier import of ${title} has corrections that are not published. Publish or discard it first.`,
    hi: `${title} के पिछले इम्पोर्ट में किए गए सुधार अभी पब्लिश नहीं हुए हैं। पहले उसे पब्लिश करें या हटाएँ।`,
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
    en: `This edition (${formatDayFirst(editionDate)}) is older than the current text (${formatDayFirst(currentDate)}).`,
    hi: `यह संस्करण (${formatDayFirst(editionDate)}) मौजूदा पाठ (${formatDayFirst(currentDate)}) से पुराना है।`,
  }),
  undatedEdition: {
    en: 'This edition is undated, so it may be older than the current text.',
    hi: 'इस संस्करण पर तारीख नहीं है, इसलिए यह मौजूदा पाठ से पुराना हो सकता है।',
  },
  otherAct: (statedTitle: string, actTitle: string): LocalizedText => ({
    en: `This text calls itself "${statedTitle}", but it would be published as "${actTitle}".`,
    hi: `इस पाठ में इसका नाम "${statedTitle}" है, पर यह "${actTitle}" के नाम से पब्लिश होगा।`,
  }),
  undoesCorrection: (unitName: UnitName, number: string): LocalizedText => {
    const { en, hi } = formatSectionList(unitName, [number]);
    return {
      en: `Publishing would undo an editor's correction to ${en}.`,
      hi: `पब्लिश करने से ${hi} में एडिटर का किया सुधार हट जाएगा।`,
    };
  },
  undoesScheduleCorrection: (title: string): LocalizedText => ({
    en: `Publishing would undo an editor's correction to "${title}".`,
    hi: `पब्लिश करने से "${title}" में एडिटर का किया सुधार हट जाएगा।`,
  }),
  restoresSchedule: (title: string): LocalizedText => ({
    en: `Publishing would bring back "${title}", which an editor deleted.`,
    hi: `पब्लिश करने से "${title}" वापस आ जाएगी, जिसे एडिटर ने हटाया था।`,
  }),
  removesAddedSchedule: (title: string): LocalizedText => ({
    en: `Publishing would remove "${title}", which an editor added.`,
    hi: `पब्लिश करने से "${title}" हट जाएगी, जिसे एडिटर ने जोड़ा था।`,
  }),
  sectionsRemoved: (unitName: UnitName, numbers: string[]): LocalizedText => {
    const { en, hi } = formatSectionList(unitName, numbers);
    return {
      en: `Publishing would remove ${en}, with any notices and bookmarks there.`,
      hi: `पब्लिश करने से यह हिस्सा अपनी सूचनाओं और बुकमार्क के साथ हट जाएगा: ${hi}।`,
    };
  },
  notesRemoved: (unitName: UnitName, numbers: string[]): LocalizedText => {
    const { en, hi } = formatSectionList(unitName, numbers);
    return {
      en: `Publishing would remove amendment notes or state amendments from ${en}.`,
      hi: `पब्लिश करने से ${hi} से संशोधन के नोट या राज्यों के संशोधन हट जाएँगे।`,
    };
  },
  schedulesRemoved: (count: number): LocalizedText => ({
    en: `Publishing would remove ${count} ${count === 1 ? 'schedule' : 'schedules'}.`,
    hi: `पब्लिश करने से ${count} ${count === 1 ? 'अनुसूची हट जाएगी' : 'अनुसूचियाँ हट जाएँगी'}।`,
  }),
};
