// Reads a PDF from stdin and prints its pages as JSON. It is a script because Jest cannot load the modules of PDF.js.
import { buffer } from 'node:stream/consumers';
import { createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 }).promise;
const pages = [];
while (pages.length < pdf.numPages) {
    const page = await pdf.getPage(pages.length + 1);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas, viewport }).promise;
    const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    pages.push({
        size: page.view.slice(2).map(Math.round),
        text: (await page.getTextContent()).items
            .map(({ str }) => str)
            .join(' ')
            .replace(/\s+/g, ' '),
        qrCode: jsQR(data, width, height)?.data,
        png: canvas.toBuffer('image/png').toString('base64'),
    });
}
process.stdout.write(JSON.stringify(pages));
