/** The languages of the bundled list. Phones have no Intl.DisplayNames. */
export const LANGUAGE_NAMES = {
  en: 'English',
  zh: 'Chinese',
  nl: 'Dutch',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  ja: 'Japanese',
  pl: 'Polish',
  pt: 'Portuguese',
  ru: 'Russian',
  es: 'Spanish',
  uk: 'Ukrainian',
};
