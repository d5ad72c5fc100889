import { db, listRecords, waitUntil } from '../support/backend.js';
import { getButton, openShortcut, pressButton, restartApp, setOffline, signIn, signOut } from '../support/browser.js';
import { connectMedia, createItem, createSerial, drawPhoto, getSha256 } from '../support/files.js';
import {
    chooseFiles,
    chooseOption,
    denyCamera,
    readDevicePhotos,
    showQrCode,
    takePhotos,
} from '../support/filesPage.js';
import { interceptCommand } from '../support/schedulePage.js';
import { expect, test } from './fixtures.js';

const drawPhotos = (count) => Array.from({ length: count }, (_, index) => drawPhoto('Tablet', index));

const getSerialInput = (page) => page.getByRole('textbox', { name: 'Serial number' });

const startIssue = async (page, serial) => {
    await pressButton(page, 'Issue');
    await chooseOption(page, 'Employee', 'Ana');
    await pressButton(page, 'Scan');
    await showQrCode(page, serial);
    await expect(getSerialInput(page)).toHaveValue(serial);
};

const openIssueForm = async (company, openApp) => {
    const item = await createItem(company.orgUnits.north);
    const page = await openApp(company.managers.local);
    await openShortcut(page, 'Equipment');
    await startIssue(page, item.serial);
    return { item, page };
};

const waitForPhotos = async (employee, photoCount) => {
    const listHandovers = () => listRecords('handovers', { employeeId: employee.id });
    await waitUntil(async () => (await listHandovers())[0]?.photoUrls.length === photoCount);
    const handovers = await listHandovers();
    expect(handovers).toHaveLength(1);
    return handovers[0];
};

const expectNoDevicePhotos = (page) => expect.poll(async () => Object.keys(await readDevicePhotos(page))).toEqual([]);

const reconnect = async (page) => {
    await page.evaluate(() => document.fonts.ready);
    await setOffline(page, false);
};

test('an item that was issued with two photos is blocked as soon as it is scanned again', async ({
    company,
    openApp,
}) => {
    const { item, page } = await openIssueForm(company, openApp);
    await pressButton(page, 'Confirm issue');
    await expect(page.getByText('Add at least one photo')).toBeVisible();
    await takePhotos(page, drawPhotos(2));
    await pressButton(page, 'Confirm issue');
    await waitForPhotos(company.employees.ana, 2);
    await page.getByRole('searchbox').fill('јовић');
    await pressButton(page, /^Order tablet .*Issued · Ana Jović/);
    await pressButton(page, 'Photo 2');
    await expect(page.getByText('2 of 2')).toBeVisible();
    await expect(getButton(page, 'Save to device')).toBeEnabled();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await startIssue(page, item.serial);
    await expect(page.getByText('Order tablet is already issued to Ana Jović.')).toBeVisible();
    await expect(getButton(page, 'Confirm issue')).toBeDisabled();
});

test('with the camera denied, shared stock is issued and then returned by someone who has left', async ({
    company,
    openApp,
}) => {
    const { ana } = company.employees;
    const item = await createItem(null, { name: 'Spare laptop' });
    const page = await openApp(company.managers.local);
    await denyCamera(page);
    await openShortcut(page, 'Equipment');
    await pressButton(page, 'Issue');
    await chooseOption(page, 'Employee', 'Ana');
    await pressButton(page, 'Scan');
    await pressButton(page, 'Type the serial number');
    await getSerialInput(page).fill(` ${item.serial.toLowerCase()} `);
    await pressButton(page, 'Take photo');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await chooseFiles(page, { 'manual.jpg': Buffer.from('%PDF-1.7'), photo: drawPhoto('A', 0, 'image/png') });
    await expect(page.getByText('This is a PDF. Choose a JPEG or PNG photo.')).toBeVisible();
    await expect(getButton(page, /^Photo \d/)).toHaveCount(1);
    await pressButton(page, 'Confirm issue');
    await waitForPhotos(ana, 1);

    await pressButton(page, 'Back');
    await openShortcut(page, 'Team');
    await pressButton(page, /^Ana Jović/);
    await db.doc(`employees/${ana.id}`).update({ active: false });
    await page.getByRole('tab', { name: 'Equipment' }).click();
    await pressButton(page, 'Return Spare laptop');
    await pressButton(page, 'Damaged');
    await chooseFiles(page, { 'photo.jpg': drawPhoto('B') });
    await expect(getButton(page, 'Photo 1')).toBeVisible();
    await pressButton(page, 'Confirm return');
    await expect(page.getByText('Condition: Damaged')).toBeVisible();
    await expect(getButton(page, 'Return Spare laptop')).toBeHidden();
    await db.doc(`equipmentItems/${item.id}`).delete();
});

test('an unknown serial is added from a scan, cannot be added twice, and is retired', async ({ company, openApp }) => {
    const serial = createSerial();
    const page = await openApp(company.managers.local);
    await openShortcut(page, 'Equipment');
    await pressButton(page, 'Scan serial number');
    await showQrCode(page, serial);
    await expect(page.getByText('No item in your units has this serial number.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).fill('Scale');
    await pressButton(page, 'Add');
    await pressButton(page, 'Retire');
    await pressButton(page.getByRole('dialog'), 'Retire');
    await expect(page.getByText('Scale was retired')).toBeVisible();
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Retired' }).click();
    await expect(getButton(page, /^Scale/)).toBeVisible();
    await page.getByRole('tab', { name: 'Available' }).click();
    await expect(getButton(page, /^Scale/)).toBeHidden();
    await pressButton(page, 'Add item');
    await page.getByRole('textbox', { name: 'Name' }).fill('Other scale');
    await getSerialInput(page).fill(serial.toLowerCase());
    await pressButton(page, 'Add');
    await expect(page.getByText('An item with this serial number already exists')).toBeVisible();
});

test('five photos arrive once, byte for byte, after a lost connection and a restart', async ({ company, openApp }) => {
    const { page } = await openIssueForm(company, openApp);
    await takePhotos(page, drawPhotos(5), 5);
    const photosById = await readDevicePhotos(page);
    expect(new Set(Object.values(photosById).map(getSha256)).size).toBe(5);
    // The third photo reaches the server, and the connection drops before the response.
    let requestCount = 0;
    await page.route('**/uploadMedia', async (route) => {
        requestCount += 1;
        if (requestCount !== 3) {
            return route.fallback();
        }
        await route.fetch();
        await setOffline(page, true);
        return route.abort();
    });
    await pressButton(page, 'Confirm issue');
    const queueStatus = getButton(page, '3 photos are not uploaded yet Waiting for a connection');
    await expect(queueStatus).toBeVisible();
    await restartApp(page);
    await expect(queueStatus).toBeVisible();
    await reconnect(page);

    const { photoIds, photoUrls } = await waitForPhotos(company.employees.ana, 5);
    for (const [index, url] of photoUrls.entries()) {
        expect((await connectMedia(company.managers.local).download(url)).equals(photosById[photoIds[index]])).toBe(
            true,
        );
    }
    expect(await listRecords('mediaFiles', { uploadedBy: company.managers.local.id })).toHaveLength(5);
    await expectNoDevicePhotos(page);
    await expect(page.getByText('Handover photos')).toBeHidden();
});

test('offline, a handover and its photos wait through a restart, and cancelling deletes them', async ({
    company,
    openApp,
}) => {
    const { item, page } = await openIssueForm(company, openApp);
    await setOffline(page, true);
    await takePhotos(page, drawPhotos(3));
    await pressButton(page, 'Remove Photo 2');
    await pressButton(page, 'Delete');
    await expect(getButton(page, /^Photo \d/)).toHaveCount(2);
    await expect(getButton(page, 'Confirm issue')).toBeDisabled();
    await restartApp(page);
    await pressButton(page, /^Unfinished equipment issue/);
    await expect(getSerialInput(page)).toHaveValue(item.serial);
    await expect(getButton(page, 'Employee: Ana Jović')).toBeVisible();
    await expect(getButton(page, /^Photo \d/).locator('img')).toHaveCount(2);
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Discard');
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(getButton(page, /^Unfinished/)).toBeHidden();
    await expectNoDevicePhotos(page);
});

test('the queue waits for its own manager after a sign-out, and a bad photo does not block the rest', async ({
    company,
    openApp,
}) => {
    const { managers, employees } = company;
    const { page } = await openIssueForm(company, openApp);
    await takePhotos(page, drawPhotos(3));
    await page.route('**/uploadMedia', (route) => route.abort());
    await pressButton(page, 'Confirm issue');
    await expect(getButton(page, /^3 photos are not uploaded yet/)).toBeVisible();
    await pressButton(page, 'Back');
    await signOut(page);
    await signIn(page, managers.regional.loginEmail);
    await page.unroute('**/uploadMedia');
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(page.getByText('Handover photos')).toBeHidden();
    await signOut(page);

    const { photoIds } = await waitForPhotos(employees.ana, 0);
    await page.evaluate(async (id) => (await caches.open('device-files')).delete(`/photos/${id}.jpg`), photoIds[0]);
    await signIn(page, managers.local.loginEmail);
    await waitForPhotos(employees.ana, 2);
    await pressButton(page, /1 photo could not be uploaded/);
    await expect(page.getByText('The file is damaged or cannot be read.')).toBeVisible();
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('dialog'), 'Delete');
    await expect(page.getByText('No photos are waiting')).toBeVisible();
});

test('photos reach a handover whose response was lost, even if the manager then cancels it', async ({
    company,
    openApp,
}) => {
    const { page } = await openIssueForm(company, openApp);
    await takePhotos(page, drawPhotos(2));
    await interceptCommand(page, 'issueEquipment', async (route) => {
        await route.fetch();
        await setOffline(page, true);
        await route.abort();
    });
    await pressButton(page, 'Confirm issue');
    await expect(page.getByText('You can take photos now.')).toBeVisible();
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Discard');
    await expect(getButton(page, 'Issue')).toBeVisible();
    await restartApp(page);
    await expect(getButton(page, 'Settings')).toBeVisible();
    await reconnect(page);
    await waitForPhotos(company.employees.ana, 2);
    await expectNoDevicePhotos(page);
});
