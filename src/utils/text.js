/** @type {(...parts: Array<?string | false>) => string} Joins the parts of a subtitle, leaving out empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** @type {(employee: object, unitsById: Map<string, object>) => string} `Barista · Dorćol` */
export const describePosition = (employee, unitsById) =>
    joinDetails(employee.roles.join(', '), unitsById.get(employee.homeUnitId)?.name);

/** @type {(employee: object) => string} What a search for people matches. */
export const getEmployeeSearchText = ({ firstName, lastName, roles }) => [firstName, lastName, ...roles].join(' ');

const RANGE_START = /\d\.?–(?=\S)/g;
const UNBREAKABLE_PHRASES = [
    /\d \S\S (?=[\d.,]+ [hч](?![^\s.]))/g, // 32 of 40 h
    /\d\.? (?:[^\s\d.,]{3,4}|[hч]|MB|МБ)(?![^\s.,;)])(?:\.? \d{4})?/g, // 30 min, 8 Jan 2027
    / ·|(?<=· )\d+ \S+ /g, // Annual leave · 5 working days
];

/** @type {(text: string) => string} Keeps a range, a number with its unit, or a date on one line. For display only. */
export const preventLineBreaks = (text) =>
    UNBREAKABLE_PHRASES.reduce(
        (result, pattern) => result.replace(pattern, (phrase) => phrase.replace(/ /g, '\u00a0')),
        text.replace(RANGE_START, '$&\u2060'),
    );
