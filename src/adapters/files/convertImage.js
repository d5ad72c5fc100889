import { fitImageSize } from '@smena/functions/domain/media';
import { toByteArray } from 'base64-js';
import { createReader } from 'exifreader/core';
import { heic, jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { Images } from 'react-native-nitro-image';
import { getPath } from './fileSystem';

/** The clockwise rotation of each EXIF orientation. A mirrored orientation is mirrored after its rotation. */
const ROTATION_DEGREES = { 3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270 };
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

const readOrientation = async (path) => {
    const reader = createReader({ formats: [jpeg, heic], tags: [Orientation] });
    return (await reader.load(toByteArray(await RNFS.readFile(path, 'base64')))).exif?.Orientation?.value;
};

/** @type {import('../../services/pickedFile.service').ConvertImage} */
export const convertImage = async (name, { maxSidePixels, quality }) => {
    const path = getPath(name);
    // UIImage applies a file's orientation, while Android's BitmapFactory returns the pixels as they are stored.
    const orientation = Platform.OS === 'android' ? await readOrientation(path) : null;
    const original = await Images.loadFromFileAsync(path);
    try {
        const { width, height } = fitImageSize(original, maxSidePixels);
        let image = await original.resizeAsync(width, height);
        if (ROTATION_DEGREES[orientation]) {
            image = await image.rotateAsync(ROTATION_DEGREES[orientation]);
        }
        if (MIRRORED_ORIENTATIONS.includes(orientation)) {
            image = await image.mirrorHorizontallyAsync();
        }
        await image.saveToFileAsync(path, 'jpg', quality * 100);
    } finally {
        // A decoded 50-megapixel photo holds 200 MB until it is collected.
        original.dispose();
    }
};
