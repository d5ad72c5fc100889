import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { getMediaUrl } from '../../functions/domain/media.js';
import { buildFileRecords } from '../../functions/media/storage.js';

GlobalFonts.registerFromPath('src/assets/fonts/Inter-SemiBold.ttf', 'Inter');

/** @type {(records: object, path: string, content: Buffer, contentType: string) => string} Adds a stored file and returns its URL. */
export const addFile = (records, path, content, contentType) => {
    Object.assign(records, Object.fromEntries(buildFileRecords(path, content, contentType, Date.now())));
    return getMediaUrl(path);
};

/** @type {(label: string, variant?: number, contentType?: string) => Buffer} A drawing of a labelled device on a table. */
export const drawPhoto = (label, variant = 0, contentType = 'image/jpeg') => {
    const canvas = createCanvas(720, 960);
    const context = canvas.getContext('2d');
    const fillCenteredRect = (color, width, height, radius) => {
        context.fillStyle = color;
        context.beginPath();
        context.roundRect(-width / 2, -height / 2, width, height, radius);
        context.fill();
    };
    context.translate(canvas.width / 2, canvas.height / 2);
    fillCenteredRect(`hsl(${28 + variant * 6}, 38%, ${66 - variant * 5}%)`, canvas.width, canvas.height, 0);
    context.rotate(variant * 0.3 - 0.15);
    fillCenteredRect('#1D2939', 440, 620, 40);
    fillCenteredRect('#475467', 390, 560, 18);
    fillCenteredRect('#FFFFFF', 320, 90, 8);
    Object.assign(context, { fillStyle: '#101828', font: '36px Inter', textAlign: 'center', textBaseline: 'middle' });
    context.fillText(label, 0, 0, 300);
    return canvas.toBuffer(contentType);
};
