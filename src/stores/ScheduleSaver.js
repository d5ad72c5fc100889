import { CommandError } from '@smena/functions/domain/CommandError';
import { MAX_OPERATION_COUNT, SAVE_BATCH_SIZE } from '@smena/functions/domain/limits';
import { composeChanges, rebaseChanges } from '@smena/functions/domain/schedule/changes';
import { partition } from 'es-toolkit/array';
import { v4 as createUuid } from 'uuid';
import { isTransientError } from '../services/command.service';
import { getScheduleQuery, getScheduleShiftsQuery, sendScheduleChanges } from '../services/schedule.service';
import { getSubscription } from '../services/subscription.service';
import { getEdits, updateEdits } from './scheduleEditor.store';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

const isRefusedChange = ({ shiftId, after }, { details }) =>
    shiftId === details.shiftId || (details.collection === 'employees' && after?.employeeId === details.id);

/** Saves one week's edits in order, one request at a time, and rebases them whenever the server's week changes. */
export class ScheduleSaver {
    /** The listeners must reach this version before the next step. */
    minVersion = 0;
    savedRequest = null;
    rebasedShifts = null;
    failureCount = 0;
    retryTimer = null;
    isSending = false;
    isDisposed = false;

    /**
     * @param {string} scheduleId
     * @param {() => Promise<void>} waitUntilPersisted A request is stored before it is sent, so a restart repeats it.
     */
    constructor(scheduleId, waitUntilPersisted) {
        this.scheduleId = scheduleId;
        this.waitUntilPersisted = waitUntilPersisted;
        this.subscriptions = [getScheduleQuery(scheduleId), getScheduleShiftsQuery(scheduleId)].map(getSubscription);
        this.unsubscribers = this.subscriptions.map(({ subscribe }) => subscribe(() => this.requestStep()));
    }

    dispose() {
        this.isDisposed = true;
        clearTimeout(this.retryTimer);
        this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    /** Deferred, so that both listeners have published the same commit. */
    requestStep() {
        Promise.resolve().then(() => this.runStep());
    }

    isWeekPublished() {
        return this.subscriptions[0].getState().data?.status === 'published';
    }

    runStep() {
        const [schedule, shifts] = this.subscriptions.map(({ getState }) => getState());
        const version = schedule.data?.version ?? 0;
        const edits = getEdits(this.scheduleId);
        if (this.isDisposed || this.isSending || !schedule.isLive || !shifts.isLive || version < this.minVersion) {
            return;
        }
        const isBackingOff = this.retryTimer && edits.error;
        if (edits.request && edits.request === this.savedRequest) {
            this.rebasedShifts = null;
            updateEdits(this.scheduleId, { request: null });
        } else if (!edits.request && shifts.data !== this.rebasedShifts) {
            this.rebaseEdits(edits, shifts.data);
        } else if (edits.request && !isBackingOff) {
            this.sendRequest(edits.request);
        } else if (!isBackingOff && (edits.isPublishRequested || !this.isWeekPublished())) {
            this.createRequest(edits, version);
        }
    }

    rebaseEdits(edits, serverShifts) {
        const { changes, droppedChanges } = rebaseChanges(serverShifts, edits.changes);
        // What is left after a drop is not what the manager confirmed, so it is not published.
        const isInterrupted = edits.isPublishRequested && droppedChanges.length > 0;
        this.rebasedShifts = serverShifts;
        updateEdits(this.scheduleId, {
            changes,
            droppedChanges: [...edits.droppedChanges, ...droppedChanges],
            isPublishRequested: edits.isPublishRequested && !isInterrupted && changes.length > 0,
            ...(isInterrupted && {
                error: new CommandError('stale_version', `${droppedChanges.length} changes were dropped`),
            }),
        });
    }

    createRequest({ changes, isPublishRequested }, version) {
        const batchSize = this.isWeekPublished() ? MAX_OPERATION_COUNT : SAVE_BATCH_SIZE;
        const remainingChanges = changes.slice(batchSize);
        updateEdits(this.scheduleId, {
            request: {
                requestId: createUuid(),
                version,
                changes: changes.slice(0, batchSize),
                isPublication: isPublishRequested,
            },
            changes: remainingChanges,
            isPublishRequested: isPublishRequested && remainingChanges.length > 0,
        });
    }

    async sendRequest(request) {
        this.isSending = true;
        await this.waitUntilPersisted();
        const { version, error } = await sendScheduleChanges(this.scheduleId, request).catch((cause) => ({
            error: cause,
        }));
        this.isSending = false;
        if (this.isDisposed) {
            return;
        }
        if (error) {
            updateEdits(this.scheduleId, this.resolveFailure(request, error));
            return;
        }
        Object.assign(this, { minVersion: version, savedRequest: request, failureCount: 0 });
        updateEdits(this.scheduleId, { error: null });
    }

    /** Returns the fields of the week's edits to update after `request` failed. */
    resolveFailure(request, error) {
        const edits = getEdits(this.scheduleId);
        if (isTransientError(error)) {
            this.scheduleRetry();
            return { error, isPublishRequested: edits.isPublishRequested && this.isWeekPublished() };
        }
        const changes = composeChanges(request.changes, edits.changes);
        this.rebasedShifts = null;
        if (error.reason === 'stale_version') {
            this.minVersion = error.details.currentVersion;
            const isPublishRequested =
                edits.isPublishRequested || (request.isPublication && edits.changes.length === 0);
            // The confirmed changes are now merged with later ones, so they need a new confirmation.
            const isInterrupted = request.isPublication && !isPublishRequested;
            return { request: null, changes, isPublishRequested, error: isInterrupted ? error : null };
        }
        const [refusedChanges, keptChanges] = partition(changes, (change) => isRefusedChange(change, error));
        this.scheduleRetry();
        return {
            request: null,
            changes: keptChanges,
            droppedChanges: [...edits.droppedChanges, ...refusedChanges],
            isPublishRequested: false,
            error,
        };
    }

    scheduleRetry() {
        const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
        this.failureCount += 1;
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(() => {
            this.retryTimer = null;
            this.runStep();
        }, delayMs);
    }
}
