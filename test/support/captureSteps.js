// The steps, other than taps, that bring the app into a state to capture.
import { range } from 'es-toolkit/math';
import { db } from './backend.js';
import { APP_ORIGIN, dragOver, enterPin } from './browser.js';
import { writeStoredDrafts } from './faults.js';
import { interceptCommand } from './schedulePage.js';
import { SLOT } from './tourStops.js';

const temporaryRecords = [];

export const selectTab = (name) => ({ role: 'tab', name });
export const selectOption = (name) => ({ role: 'radio', name });
export const fillField = (name, text) => (driver) => driver.findControls({ role: 'textbox', name }).fill(text);
export const searchFor = (text) => (driver) => driver.page.getByRole('searchbox').fill(text);
export const waitForControl = (step) => (driver) => driver.findControls(step).waitFor();
export const scrollTo = (step) => (driver) =>
    driver.findControls(step).evaluateAll(([element]) => element?.scrollIntoView({ block: 'center' }));
export const runOnPage =
    (action, ...parameters) =>
    ({ page }) =>
        action(page, ...parameters);
export const exitByDiscarding = (exitKey) => ({ exitSteps: [exitKey, 'common.discard.confirm'] });

/** Adds `copyCount` temporary copies of the records that `query` finds, with `fields` changed. */
const copyRecords =
    (query, fields, copyCount = 1) =>
    async () => {
        const { docs } = await query.get();
        for (const index of range(copyCount)) {
            const source = docs[index % docs.length];
            temporaryRecords.push(await source.ref.parent.add({ ...source.data(), ...fields }));
        }
    };

/** @type {() => Promise<*>} */
export const deleteTemporaryRecords = () =>
    Promise.all(temporaryRecords.splice(0).map((reference) => reference.delete()));

// The copies belong to no location, so the per-minute job leaves them alone.
export const addLateArrivals = copyRecords(
    db.collection('lateness'),
    { locationId: 'none', status: 'present', isCurrent: true },
    7,
);

export const addFormerEmployeeShift = copyRecords(
    db
        .collection('shifts')
        .where('isPublished', '==', true)
        .where('locationId', '==', 'vracar')
        .orderBy('start', 'desc')
        .limit(1),
    { employeeId: 'dorcol-former' },
);

const DOWNLOAD_URL = '**/downloadMedia';
export const blockDownloads = ({ page }) => page.route(DOWNLOAD_URL, (route) => route.abort());
export const allowDownloads = ({ page }) => page.unroute(DOWNLOAD_URL);

export const startDrag = ({ page, findControls }) =>
    dragOver(page, findControls({ role: 'checkbox', name: /^Đorđe/ }), findControls(SLOT).first());
export const cancelDrag = ({ page }) => page.mouse.move(0, 0, { steps: 2 }).then(() => page.mouse.up());

export const blockScheduleSaves = ({ page }) => interceptCommand(page, 'saveSchedule', (route) => route.abort());

export const refuseHandoverPhotos = async ({ page }) => {
    const error = { status: 'INVALID_ARGUMENT', message: 'refused', details: { reason: 'unsupported_file_type' } };
    await interceptCommand(page, 'issueEquipment', (route) =>
        route.fulfill({ json: { result: { handoverId: 'screenshot' } } }),
    );
    await page.route('**/uploadMedia', (route) => route.fulfill({ status: 400, json: { error } }));
};

export const waitForToast = ({ page }) => page.getByRole('alert').hover();
export const waitForAlertToClose = ({ page }) => page.getByRole('alert').waitFor({ state: 'hidden' });

/** Early in a month, the sample entry is in the previous one. */
export const openEntry = (name) => [
    async ({ findControls }) => (await findControls(name).count()) || findControls('common.previousMonth').click(),
    name,
];

export const corruptOutbox = ({ page }) => writeStoredDrafts(page, { id: 'jelena' }, [{ photos: null }]);

export const restartWithoutMapToken = ({ page }) => page.goto(`${APP_ORIGIN}/?noMapToken`).then(() => enterPin(page));

export const TAKE_PHOTO = ['media.takePhoto', 'media.camera.shutter', 'common.done'];
