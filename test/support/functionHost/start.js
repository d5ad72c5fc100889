import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import '../../../dev/stack/environment.js';

const EXIT_REPLY = { error: { message: 'the function process has exited', reason: 'unreachable' } };

/**
 * Runs the functions in a process of their own against the Firestore emulator. Unlike the shared Functions emulator,
 * it can serve any project and can be killed. A refusal rejects with `code`, `reason` and the other details, and a
 * call that the process does not live to answer has the reason `unreachable`.
 *
 * @param {string} projectId
 */
export const startFunctionHost = (projectId) => {
    const child = fork('test/support/functionHost/process.js', {
        execArgv: [],
        env: { ...process.env, GCLOUD_PROJECT: projectId },
    });
    const exit = once(child, 'exit').then(() => EXIT_REPLY);
    const pendingReplies = new Set();
    const resolversByCallId = new Map();
    let dropsReplies = false;
    child.on('message', (reply) => resolversByCallId.get(reply.callId)(reply));

    const callAction = async (action, ...parameters) => {
        const callId = randomUUID();
        const pendingReply = Promise.race([exit, new Promise((resolve) => resolversByCallId.set(callId, resolve))]);
        pendingReplies.add(pendingReply);
        // A send fails only when the process has exited, which `exit` reports.
        child.send({ callId, action, parameters }, () => {});
        const reply = await pendingReply;
        pendingReplies.delete(pendingReply);
        const { result, error } = dropsReplies ? await exit : reply;
        if (error) {
            throw Object.assign(new Error(error.message), error);
        }
        return result;
    };

    const kill = () => {
        child.kill('SIGKILL');
        return exit;
    };

    return {
        callFunction: (functionName, data, manager) => callAction('runFunction', functionName, data, manager),
        runCommand: (manager, name, payload, requestId = randomUUID()) =>
            callAction('runFunction', 'executeCommand', { name, requestId, payload }, manager),
        /** `before` and `after` are the decoded records of a trigger's event. */
        runBackgroundFunction: (functionName, before, after) =>
            callAction('runBackgroundFunction', functionName, before, after),
        recordQueries: () => callAction('recordQueries'),
        listQueries: () => callAction('listQueries'),
        kill,
        /** Lets the running calls finish, and exits without answering them. */
        killBeforeReplies: () => {
            dropsReplies = true;
            return Promise.all(pendingReplies).then(kill);
        },
    };
};
