import { once } from 'es-toolkit/function';

// prettier-ignore
const TRANSLITERATIONS = {
    а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'd', е: 'e', ж: 'z', з: 'z', и: 'i', ј: 'j', к: 'k', л: 'l', љ: 'lj',
    м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r', с: 's', т: 't', ћ: 'c', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'c',
    џ: 'dz', ш: 's', щ: 'st', ъ: 'a', ы: 'i', ь: '', э: 'e', ю: 'ju', я: 'ja', đ: 'd',
};

/** Spellings that Serbian, Bulgarian and Russian romanisations use for one sound. */
const DIGRAPHS = { dj: 'd', zh: 'z', ch: 'c', shch: 'st', sh: 's', kh: 'h', ts: 'c', x: 'ks', j: 'i', y: 'i' };
const DIGRAPH_PATTERN = new RegExp(Object.keys(DIGRAPHS).join('|'), 'g');

/** @type {(text: string) => string} Lower-case Latin letters without diacritics, in single-spaced words. */
export const transliterate = (text) =>
    text
        .toLowerCase()
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u200b-\u200f'’]/g, '')
        .replace(/[đ\u0400-\u04ff]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
        .replace(/[\s,.–-]+/g, ' ')
        .trim();

/** `Maria`, `Marija` and `Mariya` also differ in a doubled `i`. A Roman numeral keeps its own. */
const foldDigraphs = (text) =>
    text.replace(DIGRAPH_PATTERN, (digraph) => DIGRAPHS[digraph]).replace(/ii(?=[aeu])/g, 'i');

/** @type {(text: string) => string} A key that ignores letter case, diacritics, spacing and script. */
export const foldText = (text) => foldDigraphs(transliterate(text));

/**
 * Returns a filter that keeps the `items` whose text contains every word of a query. The first query indexes them.
 *
 * @type {<T>(items: T[], getText: (item: T) => string) => (query: string) => T[]}
 */
export const createSearch = (items, getText) => {
    // The unfolded form keeps an item listed while a query ends in the middle of a digraph.
    const getKeys = once(() =>
        items.map((item) => {
            const text = transliterate(getText(item));
            return `${foldDigraphs(text)} ${text}`;
        }),
    );
    return (query) => {
        const words = foldText(query).split(' ').filter(Boolean);
        return words.length === 0
            ? items
            : items.filter((_, index) => words.every((word) => getKeys()[index].includes(word)));
    };
};
