import { expect } from '@playwright/test';
import { getButton, openShortcut, pressButton } from '../browser.js';

/** @type {(name: string | RegExp) => (page: object) => Promise<void>} */
export const createPressStep = (name) => (page) => pressButton(page, name);

/** @type {(name: string) => (page: object) => Promise<void>} */
export const createConfirmStep = (name) => (page) => pressButton(page.getByRole('dialog'), name);

/** @type {(shortcutName: string, buttonName: string | RegExp) => (page: object) => Promise<void>} */
export const createOpenStep = (shortcutName, buttonName) => async (page) => {
    await openShortcut(page, shortcutName);
    await pressButton(page, buttonName);
};

export const openAnaProfile = createOpenStep('Team', /^Ana Jović/);

export const openProfileAction = async (page, name) => {
    await pressButton(page, 'More actions');
    await pressButton(page.getByRole('dialog'), name);
};

export const getTextInput = (page, name) => page.getByRole('textbox', { name });

export const expectAnaSelected = (page) => expect(getButton(page, 'Employee: Ana Jović')).toBeVisible();

export const expectImageCount = (page, name, count) => expect(getButton(page, name).locator('img')).toHaveCount(count);
