// Every flow that changes something, as data for interruptions.spec.js.
import { expect } from '@playwright/test';
import { getButton } from '../browser.js';
import { DECISION_FLOWS } from './decisions.js';
import { FILE_FLOWS } from './files.js';
import { PEOPLE_FLOWS } from './people.js';
import { SCHEDULE_FLOWS } from './schedule.js';
import { getTextInput } from './steps.js';

/**
 * The `regional` manager runs a flow. `records` is the company, with what `createRecords` returned.
 *
 * @typedef {(page: import('@playwright/test').Page, records: object) => Promise<void>} Step
 *
 * @typedef {object} Flow
 * @property {string} command
 * @property {string} [title] Of the command's row on Home.
 * @property {RegExp} [queueRowName] In place of `title`, for a command that the app repeats by itself.
 * @property {(company: object) => Promise<?object>} [createRecords]
 * @property {Step} openScreen From Home to the screen that the row on Home opens.
 * @property {Step} [openForm] From that screen to the submit button.
 * @property {Step} [fillForm] Work that must survive.
 * @property {Step} [expectFilled]
 * @property {Record<string, string>} [texts] By label; typed after `fillForm`, and must survive too.
 * @property {RegExp} [draftRowName] For a draft that another section of Home lists.
 * @property {RegExp} [restoredText] For a draft that is not marked by the common alert.
 * @property {string} submitName
 * @property {Step} [confirmSubmission]
 * @property {(records: object) => Promise<object>} readState Everything that the command changes together.
 * @property {object} expectedState
 * @property {number} [expectedEventCount] Of audit events; 1 by default.
 */

/** @type {Record<string, Flow>} */
export const FLOWS = { ...DECISION_FLOWS, ...PEOPLE_FLOWS, ...FILE_FLOWS, ...SCHEDULE_FLOWS };

/** Binds the steps of `flow` to a device and its records. */
export const bindFlow = (flow, page, records) => {
    const texts = Object.entries(flow.texts ?? {});
    const submitButton = getButton(page, flow.submitName);
    const expectFilled = async () => {
        await flow.expectFilled?.(page, records);
        for (const [label, text] of texts) {
            await expect(getTextInput(page, label)).toHaveValue(text);
        }
    };
    return {
        submitButton,
        expectFilled,
        /** Starts from `homeRow`, or else takes the usual way from Home. */
        openForm: async (homeRow) => {
            await (homeRow ? homeRow.click() : flow.openScreen(page, records));
            await flow.openForm?.(page, records);
        },
        fillForm: async () => {
            await flow.fillForm?.(page, records);
            for (const [label, text] of texts) {
                await getTextInput(page, label).fill(text);
            }
            await expectFilled();
        },
        submitForm: async () => {
            await submitButton.click();
            await flow.confirmSubmission?.(page, records);
        },
        readState: () => flow.readState(records),
    };
};
