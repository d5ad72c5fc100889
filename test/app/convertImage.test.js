// The native image is replaced with a canvas that follows the library's Kotlin and Swift sources.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { Images } from 'react-native-nitro-image';
import { convertImage } from '../../src/adapters/files/convertImage';
import { buildPhonePhoto, removeOrientation } from '../support/phonePhoto';

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

const drawCentered = (source, width, height, transform) => {
    const canvas = createCanvas(width, height);
    const context = canvas.getContext('2d');
    context.translate(width / 2, height / 2);
    transform?.(context);
    context.drawImage(source, -source.width / 2, -source.height / 2);
    return canvas;
};

const createNativeImage = (source, onSave) => {
    const { width, height } = source;
    const deriveImage = async (...parameters) => createNativeImage(drawCentered(source, ...parameters), onSave);
    return {
        width,
        height,
        dispose: jest.fn(),
        resizeAsync: (newWidth, newHeight) =>
            deriveImage(newWidth, newHeight, (context) => context.scale(newWidth / width, newHeight / height)),
        rotateAsync: (degrees) =>
            deriveImage(...(degrees === 180 ? [width, height] : [height, width]), (context) =>
                context.rotate((degrees * Math.PI) / 180),
            ),
        mirrorHorizontallyAsync: () => deriveImage(width, height, (context) => context.scale(-1, 1)),
        saveToFileAsync: async (_path, _format, quality) => onSave(source.toBuffer('image/jpeg', quality)),
    };
};

const readCornerColors = (image) => {
    const context = drawCentered(image, image.width, image.height).getContext('2d');
    return [4, image.height - 4].flatMap((y) =>
        [4, image.width - 4].map((x) => [...context.getImageData(x, y, 1, 1).data].map((value) => value > 127)),
    );
};

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', (platform) => {
    test.each(ORIENTATIONS)('a photo with EXIF orientation %i is reduced and stays upright', async (orientation) => {
        const photo = buildPhonePhoto({ width: 160, height: 120, orientation });
        const onSave = jest.fn();
        const original = createNativeImage(
            await loadImage(platform === 'android' ? removeOrientation(photo) : photo),
            onSave,
        );
        jest.replaceProperty(Platform, 'OS', platform);
        jest.spyOn(RNFS, 'readFile').mockResolvedValue(photo.toString('base64'));
        Images.loadFromFileAsync.mockResolvedValue(original);

        await convertImage('photo', { maxSidePixels: 80, quality: 0.75 });

        const result = await loadImage(onSave.mock.lastCall[0]);
        expect([result.width, result.height]).toEqual(orientation < 5 ? [80, 60] : [60, 80]);
        expect(readCornerColors(result)).toEqual(readCornerColors(await loadImage(photo)));
        expect(original.dispose).toHaveBeenCalledTimes(1);
    });
});
