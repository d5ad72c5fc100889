/* eslint-env browser */
import { randomUUID } from 'node:crypto';
import QRCode from 'qrcode';
import { getButton, pressButton } from './browser.js';

export const denyCamera = (page) => page.evaluate(() => localStorage.setItem('device/cameraPermission', 'denied'));

export const getCameraInput = (page) => page.locator('input[type=file]');

export const showToCamera = (page, buffer, name = 'image') =>
    getCameraInput(page).setInputFiles({ name, mimeType: 'image/png', buffer });

export const showQrCode = async (page, text) => showToCamera(page, await QRCode.toBuffer(text, { scale: 8 }));

/** Opens the camera, photographs each image, and closes the camera unless the last photo reaches `maxCount`. */
export const takePhotos = async (page, images, maxCount) => {
    await pressButton(page, 'Take photo');
    for (const [index, image] of images.entries()) {
        await page
            .getByRole('dialog')
            .getByText(new RegExp(`^${index} of`))
            .waitFor();
        const name = randomUUID();
        await showToCamera(page, image, name);
        await page.getByRole('img', { name }).waitFor();
        await pressButton(page, 'Shutter');
    }
    if (images.length !== maxCount) {
        await pressButton(page, 'Done');
    }
    await getButton(page, 'Take photo').waitFor();
};

/** Answers the file picker with `contentsByName`. */
export const chooseFiles = async (page, contentsByName) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose file')]);
    await chooser.setFiles(
        Object.entries(contentsByName).map(([name, buffer]) => ({
            name,
            buffer,
            mimeType: 'application/octet-stream',
        })),
    );
};

export const chooseOption = async (page, label, name) => {
    await pressButton(page, new RegExp(`^${label}:`));
    const sheet = page.getByRole('dialog', { name: label });
    await sheet.getByRole('radio').first().waitFor();
    if (await sheet.getByRole('searchbox').isVisible()) {
        await sheet.getByRole('searchbox').fill(name);
    }
    await sheet.getByRole('radio', { name }).click();
};

/** @type {(page: object) => Promise<Record<string, Buffer>>} The content of the device's persistent files, by photo id. */
export const readDevicePhotos = async (page) => {
    const entries = await page.evaluate(async () => {
        const cache = await caches.open('device-files');
        return Promise.all(
            (await cache.keys()).map(async (key) => [
                key.url,
                [...new Uint8Array(await (await cache.match(key)).arrayBuffer())].join(),
            ]),
        );
    });
    return Object.fromEntries(
        entries.map(([url, bytes]) => [url.match(/([\w-]+)\.\w+$/)[1], Buffer.from(bytes.split(',').map(Number))]),
    );
};
