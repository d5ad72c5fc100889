import { z } from 'zod';
import { parseInput } from '../callables/callable.js';
import { authenticateManager } from '../callables/session.js';
import { createReader } from '../database/reader.js';
import { deriveId, runUnitOfWork } from '../database/unitOfWork.js';
import { CommandError } from '../domain/CommandError.js';
import { DERIVATIONS } from '../scope/derivations.js';
import { COMMANDS } from './registry.js';

/**
 * @typedef {import('../database/unitOfWork.js').UnitOfWork & {manager: object, now: number, eventId: string}} CommandContext
 *
 * @typedef {object} Audit The event's scope follows `locationId`, else `employeeId`, else `unitId`.
 * @property {string} targetType
 * @property {string} targetId
 * @property {object} summary What changed.
 *
 * @typedef {object} Command
 * @property {z.ZodType} schema Of the payload.
 * @property {false} [isRecorded] False for a command with no transaction, `writes` or audit event.
 * @property {(payload: object) => [string, string][]} [listPrefetchKeys] Records to read along with the session.
 * @property {(context: CommandContext, payload: object) => Promise<{result?: object, audit?: Audit | Audit[]}>} execute
 */

const requestSchema = z.object({ name: z.enum(Object.keys(COMMANDS)), requestId: z.guid() });

/** A valid request is authenticated along with its first reads. An invalid one is authenticated before its refusal. */
const parseRequest = async (db, auth, data) => {
    try {
        const { name, requestId } = parseInput(requestSchema, data);
        return { name, requestId: requestId.toLowerCase(), payload: parseInput(COMMANDS[name].schema, data.payload) };
    } catch (error) {
        await authenticateManager(createReader(db), auth, Date.now());
        throw error;
    }
};

const recordAuditEvents = async ({ reader, writes, manager, now, eventId }, request, audits, result) => {
    const scopes = await Promise.all(audits.map((audit) => DERIVATIONS.auditEvents.derive(reader, audit)));
    audits.forEach((audit, index) => {
        writes.create(`auditEvents/${index === 0 ? eventId : deriveId(eventId, index)}`, {
            ...audit,
            ...scopes[index],
            command: request.name,
            requestId: request.requestId,
            managerId: manager.id,
            managerName: manager.employeeName,
            createdAt: new Date(now),
            ...(index === 0 && { requestHash: deriveId(request), result }),
        });
    });
};

const executeRecordedCommand = (db, auth, request) =>
    runUnitOfWork(db, async (unitOfWork) => {
        const { reader } = unitOfWork;
        const command = COMMANDS[request.name];
        const now = Date.now();
        const eventId = deriveId(auth.uid, request.requestId);
        const [manager, previousEvent] = await Promise.all([
            authenticateManager(reader, auth, now),
            reader.get('auditEvents', eventId),
            ...(command.listPrefetchKeys?.(request.payload) ?? []).map((key) => reader.get(...key)),
        ]);
        if (previousEvent && previousEvent.requestHash !== deriveId(request)) {
            throw new CommandError('invalid_input', `requestId ${request.requestId} was used for another request`, {
                field: 'requestId',
            });
        }
        if (previousEvent) {
            return previousEvent.result;
        }
        const context = { ...unitOfWork, manager, now, eventId };
        const { result = {}, audit } = await command.execute(context, request.payload);
        await recordAuditEvents(context, request, [audit].flat(), result);
        return result;
    });

/**
 * Runs one command: authenticate, validate, apply and record. A repeated `requestId` returns the first result.
 *
 * @type {(db: FirebaseFirestore.Firestore, request: {auth: ?object, data: *}) => Promise<object>}
 */
export const executeCommand = async (db, { auth, data }) => {
    if (!auth) {
        throw new CommandError('session_expired', 'the request has no ID token');
    }
    const request = await parseRequest(db, auth, data);
    const command = COMMANDS[request.name];
    if (command.isRecorded !== false) {
        return executeRecordedCommand(db, auth, request);
    }
    const reader = createReader(db);
    const now = Date.now();
    const manager = await authenticateManager(reader, auth, now);
    const { result = {} } = await command.execute({ db, reader, manager, now }, request.payload);
    return result;
};
