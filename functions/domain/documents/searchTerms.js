// Firestore allows one array filter in a query and scope takes it, so word prefixes are stored as the keys of a map.
import { uniq } from 'es-toolkit/array';
import { foldText, transliterate } from '../search.js';

const MAX_TERM_LENGTH = 10;
const MAX_INDEXED_WORD_COUNT = 60;
const MAX_QUERY_TERM_COUNT = 5;

const listTerms = (text) => uniq((text.match(/[a-z0-9]+/g) ?? []).map((word) => word.slice(0, MAX_TERM_LENGTH)));

/** @type {(record: {title: string, employeeName: string}) => string} */
export const getDocumentSearchText = ({ title, employeeName }) => `${employeeName} ${title}`;

/** @type {(record: {title: string, employeeName: string}) => Record<string, true>} Every prefix of every word. */
export const buildSearchTerms = (record) => {
    const text = getDocumentSearchText(record);
    return Object.fromEntries(
        listTerms(`${foldText(text)} ${transliterate(text)}`)
            .slice(0, MAX_INDEXED_WORD_COUNT)
            .flatMap((term) => [...term].map((_, index) => [term.slice(0, index + 1), true])),
    );
};

/** @type {(query: string) => string[]} The keys that a matching document's search terms contain. */
export const listQueryTerms = (query) => listTerms(foldText(query)).slice(0, MAX_QUERY_TERM_COUNT);
