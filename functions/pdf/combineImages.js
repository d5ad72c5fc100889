import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { CommandError } from '../domain/CommandError.js';

/** A PNG is decoded in memory, while a JPEG is embedded as it is. */
const MAX_PNG_MEGAPIXELS = 25;
const FIRST_TRANSPOSED_EXIF_ORIENTATION = 5;

const addImagePage = (pdf, { content, contentType }, pageNumber) => {
    const image = pdf.openImage(content);
    const pixelCount = image.width * image.height;
    if (!(pixelCount > 0)) {
        throw new Error('the image has no dimensions');
    }
    if (contentType === 'image/png' && pixelCount > MAX_PNG_MEGAPIXELS * 1e6) {
        throw new CommandError('image_too_large', `page ${pageNumber} has ${pixelCount} pixels`, {
            pageNumber,
            limit: MAX_PNG_MEGAPIXELS,
        });
    }
    const isTransposed = image.orientation >= FIRST_TRANSPOSED_EXIF_ORIENTATION;
    const isLandscape = isTransposed ? image.height > image.width : image.width > image.height;
    pdf.addPage({ size: 'A4', layout: isLandscape ? 'landscape' : 'portrait' });
    pdf.image(image, 0, 0, { fit: [pdf.page.width, pdf.page.height], align: 'center', valign: 'center' });
};

/**
 * Builds a PDF with one A4 page for each image. Equal arguments give equal bytes.
 *
 * @type {(images: {content: Buffer, contentType: string}[], createdAt: number) => Promise<Buffer>}
 */
export const combineImages = (images, createdAt) => {
    const pdf = new PDFDocument({
        autoFirstPage: false,
        info: { Creator: 'Smena', CreationDate: new Date(createdAt) },
    });
    images.forEach((image, index) => {
        const pageNumber = index + 1;
        try {
            addImagePage(pdf, image, pageNumber);
        } catch (error) {
            throw error instanceof CommandError
                ? error
                : new CommandError('corrupt_image', `page ${pageNumber} cannot be decoded: ${error}`, { pageNumber });
        }
    });
    pdf.end();
    return buffer(pdf);
};
