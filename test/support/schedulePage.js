import { getButton, pressButton } from './browser.js';

/** `weekday` is like `Mon`; `pattern` matches the rest of the slot's label. */
export const getSlot = (page, weekday, pattern) => getButton(page, new RegExp(`^${weekday} \\d+, .*${pattern}`));

export const openNextWeek = async (page) => {
    await pressButton(page, 'Schedule');
    await pressButton(page, 'Next week');
};

export const assignFromList = async (page, slot, name) => {
    await slot.click();
    await pressButton(page.getByRole('dialog'), new RegExp(`^${name}`));
};

/** Handles the page's calls of one command with `handleRoute`. */
export const interceptCommand = (page, name, handleRoute) =>
    page.route('**/executeCommand', (route) =>
        route.request().postDataJSON()?.data.name === name ? handleRoute(route) : route.fallback(),
    );
