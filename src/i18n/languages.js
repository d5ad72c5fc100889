import { DEFAULT_LOCALE, LOCALES } from '@smena/functions/domain/formatting';

export const LANGUAGE_NAMES = { sr: 'Srpski', 'sr-ME': 'Crnogorski', en: 'English', bg: 'Български', ru: 'Русский' };

const toLocale = (languageTag) => {
    const [language, ...subtags] = languageTag.split('-');
    return language === 'cnr' || (language === 'sr' && subtags.includes('ME')) ? 'sr-ME' : language;
};

/** @type {(languageTags: string[]) => string} The first supported entry of the device's preferred BCP 47 tags. */
export const matchLocale = (languageTags) =>
    languageTags.map(toLocale).find((locale) => LOCALES.includes(locale)) ?? DEFAULT_LOCALE;
