// Removes the APIs that Node has and Hermes lacks, so that the polyfills apply and any other use throws.
const MISSING_APIS = [
    [globalThis, ['crypto', 'structuredClone', 'TextDecoder']],
    [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
    [Array.prototype, ['toSorted']],
    [Map, ['groupBy']],
    [Object, ['groupBy']],
];

MISSING_APIS.forEach(([owner, names]) => names.forEach((name) => delete owner[name]));
