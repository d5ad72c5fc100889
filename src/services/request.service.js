// Sends the manager's changes. A request is in the outbox from before it is sent until the manager has seen its
// outcome, so a lost reply, an ended session or a restart neither hides a change nor applies it twice.
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { CommandError } from '@smena/functions/domain/CommandError';
import { without } from 'es-toolkit/array';
import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createUuid } from 'uuid';
import i18n from '../i18n';
import { updateOutbox, useOutboxStore } from '../stores/outbox.store';
import { requestConfirmation } from '../stores/overlay.store';
import { useSessionStore } from '../stores/session.store';
import { assertCurrentSession, executeCommand, isRetryableError } from './command.service';

/** @typedef {import('../stores/outbox.store').CommandRequest} CommandRequest */

const ID_FIELD_PATTERN = /Id$|^weekStart$/;

const submittingDraftsByCommand = new Map();

const excludeRequest = (requests, { requestId }) => requests.filter((other) => other.requestId !== requestId);

const setRequestInFlight = ({ requestId }, isInFlight) =>
    useOutboxStore.setState(({ inFlightRequestIds: ids }) => ({
        inFlightRequestIds: isInFlight ? [...ids, requestId] : without(ids, requestId),
    }));

// For a failed write that must not read as a failed command. An entry that remains is resolved again later.
const reportStorageFailure = (error) => console.warn('outbox entry of a request was not updated', error.message);

/** @type {(managerId: string, request: CommandRequest) => Promise<void>} */
export const removeRequest = (managerId, request) =>
    updateOutbox(managerId, ({ requests }) => ({ requests: excludeRequest(requests, request) }));

/** @type {(managerId: string, request: CommandRequest, params?: object) => Promise<void>} Also deletes its draft. */
export const markRequestApplied = (managerId, { requestId, draftId }, params) =>
    updateOutbox(managerId, ({ drafts, requests }) => ({
        drafts: omit(drafts, [draftId]),
        requests: requests.map((request) =>
            request.requestId === requestId
                ? { ...request, params: { ...params, ...request.params }, isApplied: true }
                : request,
        ),
    }));

/**
 * Attributes to `draft` the calls of `command` that `sendCommand` makes.
 *
 * @type {<T>(draft: {id: string, command: string, params: object}, sendCommand: () => Promise<T>) => Promise<T>}
 */
export const submitDraft = (draft, sendCommand) => {
    submittingDraftsByCommand.set(draft.command, draft);
    return sendCommand().finally(
        () => submittingDraftsByCommand.get(draft.command) === draft && submittingDraftsByCommand.delete(draft.command),
    );
};

const confirmDuplicate = () =>
    requestConfirmation({
        title: i18n.t('outbox.duplicate.title'),
        message: i18n.t('outbox.duplicate.message'),
        confirmLabel: i18n.t('outbox.duplicate.confirm'),
        cancelLabel: i18n.t('outbox.duplicate.cancel'),
    });

/**
 * A form keeps one `requestId` through edits, so the server applies at most one of its versions. The id of a superseded
 * request is not reused for an equal payload: after the changes A and B, the server would not apply A again.
 */
const chooseRequestId = async ({ command, payloadHash, draftId }, createsRecord) => {
    const requests = useOutboxStore.getState().requests.filter((request) => request.command === command);
    const equalRequests = requests.filter((request) => request.payloadHash === payloadHash);
    const repeatedRequest =
        requests.find((request) => draftId && request.draftId === draftId) ??
        equalRequests.find(({ isApplied, isSuperseded }) => !isApplied && !isSuperseded);
    if (repeatedRequest) {
        return repeatedRequest.requestId;
    }
    const isDuplicateDeclined = createsRecord && equalRequests.length > 0 && !(await confirmDuplicate());
    return isDuplicateDeclined ? equalRequests[0].requestId : createUuid();
};

/** Marks the entries whose records `request` changes again, and drops the unapplied ones that it repeats. */
const supersedeRequests = (requests, { command, params, payloadHash }) =>
    requests.flatMap((other) => {
        if (other.isApplied || other.command !== command || !isEqual(other.params, params)) {
            return [other];
        }
        return other.payloadHash === payloadHash ? [] : [{ ...other, isSuperseded: true }];
    });

/** On a full device, only a command that the server could apply twice is not sent without its entry. */
const storeRequest = (managerId, request, createsRecord) => {
    const update = updateOutbox(managerId, ({ requests }) => ({
        requests: [
            ...excludeRequest(createsRecord ? requests : supersedeRequests(requests, request), request),
            request,
        ],
    }));
    return createsRecord ? update : update.catch(reportStorageFailure);
};

const sendRequest = async (session, request, payload, createsRecord) => {
    const { managerId } = session;
    const previousEntries = useOutboxStore
        .getState()
        .requests.filter(({ requestId }) => requestId === request.requestId);
    await storeRequest(managerId, request, createsRecord);
    try {
        assertCurrentSession(session);
        const result = await executeCommand(request.command, payload, request.requestId);
        await updateOutbox(managerId, ({ drafts, requests }) => ({
            drafts: omit(drafts, [request.draftId]),
            requests: excludeRequest(requests, request),
        })).catch(reportStorageFailure);
        return result;
    } catch (error) {
        if (error.details?.field === 'requestId') {
            await markRequestApplied(managerId, request).catch(reportStorageFailure);
            throw new CommandError('already_applied', error.message);
        }
        if (error.reason === 'offline' || !isRetryableError(error)) {
            // This submission was not applied, but an earlier one with its `requestId` still can be.
            await updateOutbox(managerId, ({ requests }) => ({
                requests: [...excludeRequest(requests, request), ...previousEntries],
            })).catch(reportStorageFailure);
        }
        throw error;
    }
};

/**
 * Runs a command that changes something, at most once however often it is submitted without a reply.
 *
 * @param {string} command
 * @param {object} payload
 * @param {object} [options]
 * @param {boolean} [options.createsRecord] For a command that the server would apply a second time. The manager is
 *     asked when it equals an applied request that is still listed on Home.
 * @param {object} [options.params] Ids that its row on Home needs and `payload` lacks.
 * @returns {Promise<object>} The command's result.
 */
export const submitCommand = async (command, payload, { createsRecord = false, params } = {}) => {
    const { session } = useSessionStore.getState();
    const draft = submittingDraftsByCommand.get(command);
    const identity = { command, payloadHash: bytesToHex(sha256(JSON.stringify(payload))), draftId: draft?.id ?? null };
    const requestId = await chooseRequestId(identity, createsRecord);
    assertCurrentSession(session);
    const request = {
        ...identity,
        requestId,
        params: {
            ...pickBy({ ...params, ...draft?.params }, (value) => value !== undefined),
            ...pickBy(payload, (value, name) => value && ID_FIELD_PATTERN.test(name)),
        },
        unitIds: session.unitIds,
        sentAt: Date.now(),
        isApplied: false,
    };
    setRequestInFlight(request, true);
    return sendRequest(session, request, payload, createsRecord).finally(() => setRequestInFlight(request, false));
};
