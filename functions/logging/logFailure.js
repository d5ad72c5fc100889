import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/** These report a fault of the deployment, such as a missing index or role. Any other message can quote a record. */
const DEPLOYMENT_ERROR_CODES = [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.PERMISSION_DENIED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    'auth/insufficient-permission',
];

const describeError = ({ name, code, message, stack = '', errors, cause }) => ({
    name,
    code,
    detail: DEPLOYMENT_ERROR_CODES.includes(code) ? message : undefined,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    causes: (errors ?? (cause && [cause]))?.map(describeError),
});

/** @type {(message: string, identifiers: Record<string, ?string>, error: Error) => void} Logs no personal data. */
export const logFailure = (message, identifiers, error) =>
    logger.write({ severity: 'ERROR', message, ...identifiers, error: describeError(error) });

/**
 * Runs the work of a background function. The runtime logs whatever is thrown, so a failure is logged here and
 * replaced by an error that quotes no data.
 *
 * @type {(message: string, identifiers: Record<string, ?string>, work: () => Promise<void>) => Promise<void>}
 */
export const runWithFailureLog = (message, identifiers, work) =>
    work().catch((error) => {
        logFailure(message, identifiers, error);
        throw new Error(message);
    });
