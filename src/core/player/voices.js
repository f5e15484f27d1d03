const SAMPLE_LENGTH = 2000;
// The first language of each script is the guess when a post names none of them. Kana comes before the
// Han characters that Japanese shares with Chinese.
const SCRIPTS = [
  { letters: /[\u3040-\u30ff]/g, share: 0.1, languages: ['ja'] },
  { letters: /[\uac00-\ud7af]/g, share: 0.2, languages: ['ko'] },
  { letters: /[\u4e00-\u9fff]/g, share: 0.2, languages: ['zh', 'yue', 'ja'] },
  { letters: /[پچژگکی]/g, share: 0.04, languages: ['fa', 'ur', 'ps', 'ku'] },
  { letters: /[\u0600-\u06ff]/g, share: 0.4, languages: ['ar', 'fa', 'ur'] },
  { letters: /[\u0590-\u05ff]/g, share: 0.4, languages: ['he', 'yi'] },
  { letters: /[\u0400-\u04ff]/g, share: 0.4, languages: ['ru', 'uk', 'bg', 'sr', 'be', 'mk', 'kk', 'mn'] },
  { letters: /[\u0370-\u03ff]/g, share: 0.4, languages: ['el'] },
  { letters: /[\u0900-\u097f]/g, share: 0.4, languages: ['hi', 'mr', 'ne'] },
  { letters: /[\u0e00-\u0e7f]/g, share: 0.4, languages: ['th'] },
];
const RETIRED_CODES = { iw: 'he', in: 'id', ji: 'yi', no: 'nb' };

export function baseLanguage(tag) {
  const base = (tag ?? '').toLowerCase().split(/[-_]/)[0];
  return RETIRED_CODES[base] ?? base;
}

/** The language of `text`. Many feeds declare English whatever they hold, so the script has the last word. */
export function languageOf(text, declared) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const script = SCRIPTS.find(({ letters, share }) => sample.match(letters)?.length > share * sample.length);
  if (!script) return declared || 'en';
  return script.languages.includes(baseLanguage(declared)) ? declared : script.languages[0];
}

export const speaks = (voice, language) => baseLanguage(voice.language) === baseLanguage(language);

/** Voices of `language` first, and among them on-device ones, the exact region and the better quality. */
export function rankVoices(voices, language) {
  const scoreOf = (voice) =>
    (speaks(voice, language) ? 8 : 0) +
    (voice.online ? 0 : 4) +
    (voice.language.toLowerCase() === language.toLowerCase() ? 2 : 0) +
    (voice.preferred ? 1 : 0);
  return [...voices].sort((a, b) => scoreOf(b) - scoreOf(a) || a.name.localeCompare(b.name));
}

/**
 * The voice to start with: the user's choice for the language, else the best one on the device. Null means that
 * they must be asked, since the rest speak another language or would send the text to a server.
 */
export function startingVoice(voices, language, chosenByLanguage) {
  const chosen = voices.find((voice) => voice.id === chosenByLanguage[baseLanguage(language)]);
  const [best] = rankVoices(voices, language);
  return chosen ?? (best && speaks(best, language) && !best.online ? best : null);
}
