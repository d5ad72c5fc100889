import { once } from 'es-toolkit/function';

const RENDER_SCALE = 2;

// PDF.js is an ES module that Metro cannot bundle, so it loads from the preview server.
const loadPdfjs = once(
    () =>
        new Promise((resolve, reject) => {
            const script = Object.assign(document.createElement('script'), {
                type: 'module',
                src: '/pdfjs/legacy/build/pdf.min.mjs',
            });
            script.addEventListener('error', reject);
            script.addEventListener('load', () => {
                window.pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdfjs/legacy/build/pdf.worker.min.mjs';
                const worker = new window.pdfjsLib.PDFWorker();
                resolve({ getDocument: (options) => window.pdfjsLib.getDocument({ ...options, worker }) });
            });
            document.head.append(script);
        }),
);

/** @type {(blob: Blob, maxPageCount?: number) => Promise<HTMLCanvasElement[]>} Each canvas is labelled with its page's text. */
export const renderPdfPages = async (blob, maxPageCount = Infinity) => {
    const options = {
        data: await blob.arrayBuffer(),
        standardFontDataUrl: '/pdfjs/standard_fonts/',
        wasmUrl: '/pdfjs/wasm/',
    };
    const pdf = await (await loadPdfjs()).getDocument(options).promise;
    const canvases = [];
    while (canvases.length < Math.min(pdf.numPages, maxPageCount)) {
        const page = await pdf.getPage(canvases.length + 1);
        const viewport = page.getViewport({ scale: RENDER_SCALE });
        const text = (await page.getTextContent()).items.map(({ str }) => str).join(' ');
        const canvas = Object.assign(document.createElement('canvas'), {
            width: viewport.width,
            height: viewport.height,
            role: 'img',
            ariaLabel: `PDF page ${page.pageNumber} ${text}`,
        });
        await page.render({ canvas, viewport }).promise;
        canvases.push(canvas);
    }
    await pdf.destroy();
    return canvases;
};
