import { LOCALES } from '@smena/functions/domain/formatting';
import { z } from 'zod';
import { create } from 'zustand';
import { getServices } from '../context/appServices';
import i18n from '../i18n';
import { matchLocale } from '../i18n/languages';
import { readStoredValue, writeStoredValue } from '../services/storage.service';

export const THEMES = ['light', 'dark', 'system'];

export const useSettingsStore = create(() => ({ locale: i18n.language, theme: 'system' }));

useSettingsStore.subscribe(({ locale }) => locale !== i18n.language && i18n.changeLanguage(locale));

/** @type {() => Promise<void>} The language follows the device until the manager chooses one. */
export const loadSettings = async () => {
    const [locale = matchLocale(getServices().getDeviceLanguageTags()), theme = 'system'] = await Promise.all([
        readStoredValue('settings/locale', z.enum(LOCALES)),
        readStoredValue('settings/theme', z.enum(THEMES)),
    ]);
    useSettingsStore.setState({ locale, theme });
};

/** @type {(name: 'locale' | 'theme', value: string) => Promise<void>} */
export const changeSetting = (name, value) => {
    useSettingsStore.setState({ [name]: value });
    return writeStoredValue(`settings/${name}`, value);
};
