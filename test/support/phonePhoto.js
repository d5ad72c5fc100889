import { randomFillSync } from 'node:crypto';
import { createCanvas } from '@napi-rs/canvas';

const JPEG_START_BYTES = 2;
const QUADRANT_COLORS = ['#f00', '#0f0', '#00f', '#fff'];

/** An APP1 segment with a big-endian TIFF directory whose only entry is the orientation. */
const buildExifSegment = (orientation) =>
    Buffer.from(`ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`, 'hex');

/**
 * Builds a JPEG as a phone stores it: unrotated pixels and an EXIF orientation. Each quadrant has its own colour.
 *
 * @type {(options: {width: number, height: number, orientation: number, byteCount?: number}) => Buffer}
 */
export const buildPhonePhoto = ({ width, height, orientation, byteCount = 0 }) => {
    const canvas = createCanvas(width, height);
    const context = canvas.getContext('2d');
    QUADRANT_COLORS.forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect(((index % 2) * width) / 2, (Math.floor(index / 2) * height) / 2, width / 2, height / 2);
    });
    const jpeg = canvas.toBuffer('image/jpeg');
    const content = Buffer.concat([
        jpeg.subarray(0, JPEG_START_BYTES),
        buildExifSegment(orientation),
        jpeg.subarray(JPEG_START_BYTES),
    ]);
    // Decoders ignore what follows the image, as they do the video of a motion photo.
    return Buffer.concat([content, randomFillSync(Buffer.alloc(Math.max(0, byteCount - content.length)))]);
};

/** @type {(photo: Buffer) => Buffer} A result of `buildPhonePhoto` without its orientation. */
export const removeOrientation = (photo) =>
    Buffer.concat([photo.subarray(0, JPEG_START_BYTES), photo.subarray(JPEG_START_BYTES + buildExifSegment(1).length)]);
