import { once } from 'node:events';
import express from 'express';
import { Webhook } from 'standardwebhooks';
import { HOST, PUSH_WEBHOOK_SECRET } from '../settings.js';

/**
 * Starts the company backend's end of the push webhook. It answers 401 to a bad signature, and otherwise the status
 * that `handleEvent` returns.
 *
 * @type {(port: number, handleEvent: (webhookId: string, event: object) => number | Promise<number>) => Promise<import('node:http').Server>}
 */
export const startWebhookReceiver = async (port, handleEvent) => {
    const server = express()
        .post('/', express.text({ type: 'application/json' }), async ({ body, headers }, response) => {
            let event;
            try {
                event = new Webhook(PUSH_WEBHOOK_SECRET).verify(body, headers);
            } catch {
                response.sendStatus(401);
                return;
            }
            response.sendStatus(await handleEvent(headers['webhook-id'], event));
        })
        .listen(port, HOST);
    await once(server, 'listening');
    return server;
};
