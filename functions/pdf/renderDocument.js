import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { range } from 'es-toolkit/math';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { formatDate, getIntlLocale } from '../domain/formatting.js';
import messages from '../domain/messages/documents.js';

const { resolve } = createRequire(import.meta.url);
const REGULAR_FONT = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const STRONG_FONT = resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

// Lengths are in points.
const MARGINS = { top: 64, left: 64, right: 64, bottom: 132 };
const CONTENT_WIDTH = 595.28 - MARGINS.left - MARGINS.right;
const COLUMN_GAP = 48;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const QR_CODE_SIZE = 76;
const SIGNATURE_GAP = 28;
const SIGNATURE_LINE_OFFSET = 44;

const TEXT_STYLES = {
    title: { font: STRONG_FONT, size: 19, color: '#101828' },
    strong: { font: STRONG_FONT, size: 10.5, color: '#101828' },
    body: { font: REGULAR_FONT, size: 10.5, color: '#101828' },
    caption: { font: REGULAR_FONT, size: 8.5, color: '#475467' },
};

// Inter's contextual alternates turn `->` and `3x4` into other symbols. Setting `features` bypasses PDFKit's layout
// cache, so only such text sets it.
const SYMBOL_SEQUENCE_PATTERN = /[<>]|\d\s*[x*]\s*\d/;

const getTextOptions = (text, options) => ({
    width: CONTENT_WIDTH,
    lineGap: 3,
    ...(SYMBOL_SEQUENCE_PATTERN.test(text) && { features: { calt: false } }),
    ...options,
});

const applyStyle = (pdf, styleName) => {
    const { font, size, color } = TEXT_STYLES[styleName];
    return pdf.font(font).fontSize(size).fillColor(color);
};

const normalizeText = (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\t', '    ');

const writeText = (pdf, styleName, text, { x = MARGINS.left, y = pdf.y, ...options } = {}) =>
    applyStyle(pdf, styleName).text(normalizeText(text), x, y, getTextOptions(text, options));

const measureText = (pdf, styleName, text, options) =>
    applyStyle(pdf, styleName).heightOfString(normalizeText(text), getTextOptions(text, options));

const drawRule = (pdf, x, y, width, color) =>
    pdf
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(0.5)
        .stroke(color);

const reserveHeight = (pdf, height) => pdf.y + height > pdf.page.maxY() && pdf.addPage();

const getColumnX = (columnIndex) => MARGINS.left + columnIndex * (COLUMN_WIDTH + COLUMN_GAP);

const writeColumns = (pdf, columns) => {
    const top = pdf.y;
    const bottoms = columns.map(([label, value], columnIndex) => {
        const options = { x: getColumnX(columnIndex), width: COLUMN_WIDTH };
        writeText(pdf, 'caption', label, { ...options, y: top });
        return writeText(pdf, 'strong', value, options).y;
    });
    pdf.y = Math.max(...bottoms);
};

const writeHeading = (pdf, { title, unitName, employeeName, date, locale }) => {
    const { labels } = messages[locale];
    writeText(pdf, 'caption', unitName).moveDown(0.5);
    writeText(pdf, 'title', title).moveDown(0.5);
    writeColumns(pdf, [
        [labels.employee, employeeName],
        [labels.date, formatDate(date, 'dayMonthYearLong', locale)],
    ]);
    drawRule(pdf, MARGINS.left, pdf.y + 10, CONTENT_WIDTH, '#98A2B3');
    pdf.y += 28;
};

const writeSignatures = (pdf, { employeeName, managerName, locale }) => {
    const { labels } = messages[locale];
    pdf.y += SIGNATURE_GAP;
    writeColumns(pdf, [
        [labels.manager, managerName],
        [labels.employee, employeeName],
    ]);
    const lineY = pdf.y + SIGNATURE_LINE_OFFSET;
    for (const x of [0, 1].map(getColumnX)) {
        drawRule(pdf, x, lineY, COLUMN_WIDTH, '#101828');
        writeText(pdf, 'caption', labels.signature, { x, y: lineY + 4, width: COLUMN_WIDTH });
    }
};

const measureSignatures = (pdf, { employeeName, managerName }) =>
    SIGNATURE_GAP +
    SIGNATURE_LINE_OFFSET +
    3 * measureText(pdf, 'caption', 'A') +
    Math.max(...[employeeName, managerName].map((name) => measureText(pdf, 'strong', name, { width: COLUMN_WIDTH })));

const writeContent = (pdf, content) => {
    const paragraphs = normalizeText(content.body)
        .split(/\n\s*\n/)
        .filter((text) => text.trim());
    const blocks = [...paragraphs.map((value) => ({ value })), ...content.rows];
    const signaturesHeight = measureSignatures(pdf, content);
    const lineHeight = measureText(pdf, 'body', 'A');
    for (const block of blocks) {
        // A short last block moves with the signatures, so that they do not stand alone on a page.
        const closingHeight =
            block === blocks.at(-1) ? measureText(pdf, 'body', block.value) + signaturesHeight : Infinity;
        reserveHeight(pdf, 2 * lineHeight + (closingHeight < pdf.page.height / 2 ? closingHeight : 0));
        if (block.label) {
            writeText(pdf, 'caption', block.label);
        }
        writeText(pdf, 'body', block.value).moveDown(0.7);
    }
    reserveHeight(pdf, signaturesHeight);
    writeSignatures(pdf, content);
};

const drawQrCode = (pdf, modules, x, y) => {
    pdf.save()
        .translate(x, y)
        .scale(QR_CODE_SIZE / modules.size);
    for (const row of range(modules.size)) {
        range(modules.size)
            .filter((column) => modules.get(row, column))
            .forEach((column) => pdf.rect(column, row, 1, 1));
    }
    pdf.fill('#000000').restore();
};

const writeFooters = (pdf, { title, employeeName, qrCode }) => {
    const { modules } = QRCode.create(qrCode, { errorCorrectionLevel: 'Q' });
    const pageCount = pdf.bufferedPageRange().count;
    for (const pageIndex of range(pageCount)) {
        pdf.switchToPage(pageIndex);
        const top = pdf.page.maxY() + 20;
        // An explicit height keeps text below the bottom margin from starting a page.
        const options = { width: CONTENT_WIDTH - QR_CODE_SIZE - 24, height: 14, ellipsis: true };
        drawQrCode(pdf, modules, MARGINS.left + CONTENT_WIDTH - QR_CODE_SIZE, top);
        writeText(pdf, 'caption', `${title} · ${employeeName}`, { ...options, y: top + QR_CODE_SIZE - 23 });
        writeText(pdf, 'caption', `${pageIndex + 1} / ${pageCount}`, { ...options, y: top + QR_CODE_SIZE - 9 });
    }
};

/**
 * Renders an A4 document with signature lines, and a page number and the QR code on each page.
 *
 * @param {{title: string, body: string, rows: {label: string, value: string}[], unitName: string, employeeName: string, managerName: string, date: string, locale: string, qrCode: string}} content
 * @returns {Promise<Buffer>}
 */
export const renderDocument = (content) => {
    const pdf = new PDFDocument({
        size: 'A4',
        margins: MARGINS,
        font: REGULAR_FONT,
        bufferPages: true,
        lang: getIntlLocale(content.locale),
        info: { Title: content.title, Creator: 'Smena' },
    });
    writeHeading(pdf, content);
    writeContent(pdf, content);
    writeFooters(pdf, content);
    pdf.end();
    return buffer(pdf);
};
