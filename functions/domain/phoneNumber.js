/**
 * Reduces a phone number as people write it to what a dialler takes. It drops punctuation, the `(0)` after a
 * country code, and an extension or second number.
 *
 * @type {(text: ?string) => ?string} Digits with an optional leading `+`; null when `text` has no number.
 */
export const toDialString = (text) => {
    const [number] =
        /\+?[^\p{L}\d+]*\d[^\p{L},;#+]*/u.exec(text?.normalize('NFKC').replace(/^[^\d+]+/, '') ?? '') ?? [];
    return number?.replace(/(\d\D*)\(0\)/, '$1').replace(/[^\d+]/g, '') ?? null;
};
