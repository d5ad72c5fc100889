// Serves the page, stylesheet, fonts and bundle of the browser preview in front of Metro.
const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { once } = require('es-toolkit/function');
const express = require('express');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const isDevelopment = process.env.SMENA_BUNDLE_MODE !== 'production';
const cacheInProduction = (build) => (isDevelopment ? build : once(build));

const buildStylesheet = cacheInProduction(async () => {
    const result = await postcss([tailwindcss]).process(await readFile('global.css', 'utf8'), { from: 'global.css' });
    return result.css.replace(/(font-size|line-height): (\d+px)/g, '$1: calc($2 * var(--font-scale, 1))');
});

const buildBundle = cacheInProduction(async ({ localAddress, localPort }) => {
    const response = await fetch(
        `http://${localAddress}:${localPort}/dev/index.bundle?platform=web&dev=${isDevelopment}&minify=false`,
    );
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
});

module.exports = (metroMiddleware) =>
    express()
        .get('/', (_request, response) => response.sendFile('index.html', { root: __dirname }))
        .get('/styles.css', async (_request, response) => response.type('css').send(await buildStylesheet()))
        .get('/settings.js', (_request, response) =>
            response.type('js').send(`window.smenaPortOffset = ${Number(process.env.SMENA_PORT_OFFSET ?? 0)};`),
        )
        .get('/app.js', async (request, response) => {
            const { status, body } = await buildBundle(request.socket);
            response.status(status).type('js').send(body);
        })
        .get('/callback', (_request, response) =>
            response.send('<script>parent.postMessage({ callbackUrl: location.href }, location.origin);</script>'),
        )
        .get('/favicon.ico', (_request, response) => response.sendStatus(204))
        .use('/fonts', express.static('src/assets/fonts'))
        .use('/fonts', express.static(path.join('node_modules', '@react-native-vector-icons', 'feather', 'fonts')))
        .use('/pdfjs', express.static(path.join('node_modules', 'pdfjs-dist')))
        .use('/atlas', express.static(path.join('node_modules', 'world-atlas')))
        .use('/standIns', express.static(path.join('dev', 'standIns')))
        .use('/simulator', async (request, response, next) =>
            (await import('../simulator/router.js')).default(request, response, next),
        )
        .use(metroMiddleware);
