import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Filter, Firestore, Query, Transaction } from 'firebase-admin/firestore';

/** The stack, as `<file>:<line>`. */
const listCallSites = () =>
    [...new Error().stack.matchAll(/(file:\/\/\S+):(\d+):\d+/g)].map(
        ([, url, lineNumber]) => `${path.relative('.', fileURLToPath(url))}:${lineNumber}`,
    );

const observeCalls = (owner, methodName, handleCall) => {
    const method = owner[methodName];
    owner[methodName] = function (...parameters) {
        const result = method.apply(this, parameters);
        handleCall({ target: this, parameters, result });
        return result;
    };
};

/**
 * Reports each query that the Admin SDK runs in this process, with the `callSites` that built and ran it.
 *
 * @type {(handleQuery: (shape: import('../firestoreIndexes.js').QueryShape & {callSites: string[]}) => void) => void}
 */
export const recordQueries = (handleQuery) => {
    const descriptions = new WeakMap();
    const observeBuilder = (owner, methodName, describeStep) =>
        observeCalls(owner, methodName, ({ target, parameters, result }) => {
            const { where = [], orderBy = [], callSites = [], ...shape } = descriptions.get(target) ?? {};
            const step = describeStep(...parameters);
            descriptions.set(result, {
                collection: step.collection ?? shape.collection,
                where: [...where, ...(step.where ?? [])],
                orderBy: [...orderBy, ...(step.orderBy ?? [])],
                callSites: [...callSites, ...(step.callSites ?? []), ...listCallSites()],
            });
        });
    const describeFilter = (...filter) => descriptions.get(filter[0]) ?? { where: [filter] };
    const reportQuery = (query) => {
        const shape = descriptions.get(query);
        if (shape) {
            handleQuery({ ...shape, callSites: [...shape.callSites, ...listCallSites()] });
        }
    };

    observeBuilder(Firestore.prototype, 'collection', (collection) => ({ collection }));
    observeBuilder(Filter, 'where', describeFilter);
    observeBuilder(Filter, 'or', (...filters) => ({
        where: [{ anyOf: filters.flatMap((filter) => descriptions.get(filter).where) }],
        callSites: filters.flatMap((filter) => descriptions.get(filter).callSites),
    }));
    observeBuilder(Query.prototype, 'where', describeFilter);
    observeBuilder(Query.prototype, 'orderBy', (field, direction) => ({ orderBy: [[String(field), direction]] }));
    ['limit', 'select', 'startAfter'].forEach((methodName) => observeBuilder(Query.prototype, methodName, () => ({})));
    ['get', 'count'].forEach((methodName) =>
        observeCalls(Query.prototype, methodName, ({ target }) => reportQuery(target)),
    );
    observeCalls(Transaction.prototype, 'get', ({ parameters }) => reportQuery(parameters[0]));
};
