import { getLanguage } from '.';
import type { Language } from '../stores/preferenceStore';
import { en } from './en';
import { hi } from './hi';

function pairPresetTexts<Id extends string>(
  englishPresets: Record<Id, { text: string }>,
  hindiPresets: Record<Id, { text: string }>,
): Record<Language, string>[] {
  const ids = Object.keys(englishPresets) as Id[];
  return ids.map((id) => ({ en: englishPresets[id].text, hi: hindiPresets[id].text }));
}

const PRESET_TEXTS = [
  ...pairPresetTexts(en.requests.decline.presets, hi.requests.decline.presets),
  ...pairPresetTexts(en.verification.commonReasons, hi.verification.commonReasons),
  // Stored notes can have the Hindi wording of version 1.0.0.
  { en: en.requests.decline.presets.area.text, hi: 'ऐसे मामले मेरे कार्यक्षेत्र में नहीं आते।' },
  {
    en: en.requests.decline.presets.legalAid.text,
    hi: 'मुफ़्त कानूनी सहायता के बारे में पूछने के लिए 15100 पर कॉल करें।',
  },
];

/**
 * Returns `text`, a decline note or a refusal reason, in the app's language if it consists only of
 * preset texts. Any other `text` is returned unchanged, because typed words can qualify a preset.
 */
export function translatePresets(text: string): string {
  const language = getLanguage();
  let translatedText = text;
  let unmatchedText = text;
  for (const preset of PRESET_TEXTS) {
    for (const presetText of Object.values(preset)) {
      translatedText = translatedText.replace(presetText, preset[language]);
      unmatchedText = unmatchedText.replace(presetText, '');
    }
  }
  return unmatchedText.trim() ? text : translatedText;
}
