import { fitImageSize } from '@smena/functions/domain/media';
import { fileSystem } from './fileSystem';

/** @type {import('../../../src/services/pickedFile.service').ConvertImage} Chromium cannot decode HEIC. */
export const convertImage = async (name, { maxSidePixels, quality }) => {
    const original = await createImageBitmap(await fileSystem.readBlob(name));
    const { width, height } = fitImageSize(original, maxSidePixels);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(original, 0, 0, width, height);
    original.close();
    await fileSystem.writeBlob(name, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
};
