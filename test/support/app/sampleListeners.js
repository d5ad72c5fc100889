// A replacement for listener.service.js that answers each query from the sample company.
import { groupBy, orderBy } from 'es-toolkit/array';
import { get } from 'es-toolkit/compat';
import { readScriptOutput } from './readScriptOutput';

const OPERATORS = {
    '==': (value, operand) => value === operand,
    '<': (value, operand) => value < operand,
    '<=': (value, operand) => value <= operand,
    '>': (value, operand) => value > operand,
    '>=': (value, operand) => value >= operand,
    in: (value, operand) => operand.includes(value),
    'array-contains': (value, operand) => value?.includes(operand),
};

const recordsByPath = readScriptOutput('printSampleRecords.js');
const pathsByCollection = groupBy(Object.keys(recordsByPath), (path) => path.slice(0, path.lastIndexOf('/')));
let reportInSync;

/** @type {(collection: string) => object[]} */
export const listRecords = (collection) => (pathsByCollection[collection] ?? []).map((path) => recordsByPath[path]);

const runQuery = ({ collection, id, schema, where = [], orderBy: orders = [], limit }) => {
    if (id) {
        return schema.nullable().parse(recordsByPath[`${collection}/${id}`] ?? null);
    }
    const matches = listRecords(collection).filter((record) =>
        where.every(([field, operator, operand]) =>
            OPERATORS[operator](get(record, field), operand?.valueOf() ?? null),
        ),
    );
    return orderBy(
        matches,
        orders.map(([field]) => field),
        orders.map(([, direction = 'asc']) => direction),
    )
        .slice(0, limit)
        .map((record) => schema.parse(record));
};

export const openListener = (spec, onResult) => {
    const timer = setTimeout(() => {
        onResult(runQuery(spec), true);
        reportInSync();
    });
    return () => clearTimeout(timer);
};

export const onListenersInSync = (callback) => {
    reportInSync = callback;
    return () => {};
};
