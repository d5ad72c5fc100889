// Production Firestore's documented rules for queries. The emulator applies none of them but the disjunction limit.
import { readFileSync } from 'node:fs';
import { uniq, xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

/**
 * @typedef {object} QueryShape
 * @property {string} collection A path.
 * @property {Array<[string, string, *] | {anyOf: [string, string, *][]}>} where
 * @property {[string, ('asc' | 'desc')?][]} orderBy
 */

const MAX_DISJUNCTION_COUNT = 30;
const MAX_COMPONENT_COUNT = 100;
const DEFAULT_MODES = ['ASCENDING', 'DESCENDING', 'CONTAINS'];
const MODES_BY_EQUALITY_OPERATOR = {
    '==': 'ASCENDING',
    in: 'ASCENDING',
    'array-contains': 'CONTAINS',
    'array-contains-any': 'CONTAINS',
};

export const INDEX_FILE = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const getMode = ({ order, arrayConfig }) => order ?? arrayConfig;
const formatIndex = (collectionId, keys) => `${collectionId}(${keys.join(', ')})`;
const listKeys = ({ fields }) => fields.map((field) => `${field.fieldPath} ${getMode(field)}`);

export const COMPOSITE_INDEX_NAMES = INDEX_FILE.indexes.map((index) =>
    formatIndex(index.collectionGroup, listKeys(index)),
);

/** @type {(collectionId: string, fieldPath: string) => string[]} A field inherits the override of its map, or of `*`. */
export const listSingleFieldModes = (collectionId, fieldPath) => {
    const override = [fieldPath, fieldPath.split('.')[0], '*']
        .map((path) =>
            INDEX_FILE.fieldOverrides.find(
                (entry) => entry.collectionGroup === collectionId && entry.fieldPath === path,
            ),
        )
        .find(Boolean);
    return override?.indexes.map(getMode) ?? DEFAULT_MODES;
};

const listConjunctions = (filters) =>
    filters.reduce(
        (conjunctions, filter) =>
            conjunctions.flatMap((conjunction) => (filter.anyOf ?? [filter]).map((term) => [...conjunction, term])),
        [[]],
    );

const countDisjunctions = (conjunction) =>
    conjunction.reduce(
        (count, [, operator, value]) => count * (['in', 'array-contains-any'].includes(operator) ? value.length : 1),
        1,
    );

/** Inequality fields follow the explicit orders alphabetically. An index ends with the document id, in its last direction. */
const listSortKeys = (conjunction, orderBy) => {
    const rangeFields = uniq(
        conjunction.filter(([, operator]) => !MODES_BY_EQUALITY_OPERATOR[operator]).map(([field]) => field),
    );
    const orders = [
        ...orderBy,
        ...rangeFields
            .filter((field) => !orderBy.some(([orderField]) => orderField === field))
            .sort()
            .map((field) => [field, orderBy.at(-1)?.[1]]),
    ].map(([field, direction]) => [field, direction === 'desc' ? 'DESCENDING' : 'ASCENDING']);
    return orders
        .filter(([field, mode], index) => field !== '__name__' || mode !== (orders[index - 1]?.[1] ?? 'ASCENDING'))
        .map((order) => order.join(' '));
};

const listConjunctionIndexes = (collectionId, conjunction, orderBy) => {
    const sortKeys = listSortKeys(conjunction, orderBy);
    const equalityKeys = conjunction
        .filter(([, operator]) => MODES_BY_EQUALITY_OPERATOR[operator])
        .map(([field, operator]) => `${field} ${MODES_BY_EQUALITY_OPERATOR[operator]}`);
    const keys = [...equalityKeys, ...sortKeys];
    // Without an order or a range, Firestore merges single-field indexes.
    if (sortKeys.length === 0 || keys.length === 1) {
        return keys.map((key) => {
            const [field, mode] = key.split(' ');
            return {
                name: formatIndex(collectionId, [key]),
                isDeclared: listSingleFieldModes(collectionId, field).includes(mode),
            };
        });
    }
    const declaredKeys = INDEX_FILE.indexes
        .filter(({ collectionGroup }) => collectionGroup === collectionId)
        .map(listKeys)
        .find(
            (indexKeys) =>
                xor(indexKeys.slice(0, equalityKeys.length), equalityKeys).length === 0 &&
                isEqual(indexKeys.slice(equalityKeys.length), sortKeys),
        );
    return [{ name: formatIndex(collectionId, declaredKeys ?? keys), isDeclared: Boolean(declaredKeys) }];
};

/** @type {(shape: QueryShape) => {name: string, isDeclared: boolean}[]} */
export const listRequiredIndexes = ({ collection, where, orderBy }) =>
    listConjunctions(where).flatMap((conjunction) =>
        listConjunctionIndexes(collection.split('/').at(-1), conjunction, orderBy),
    );

/** @type {(shape: QueryShape) => boolean} Both limits apply to the disjunctive normal form. */
export const isWithinQueryLimits = ({ collection, where, orderBy }) => {
    const conjunctions = listConjunctions(where);
    const componentCount =
        sumBy(conjunctions, (conjunction) => conjunction.length * countDisjunctions(conjunction)) +
        listSortKeys(conjunctions.flat(), orderBy).length +
        Number(collection.includes('/'));
    return sumBy(conjunctions, countDisjunctions) <= MAX_DISJUNCTION_COUNT && componentCount <= MAX_COMPONENT_COUNT;
};
