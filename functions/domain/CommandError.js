/** A refusal. `message` is for logs; the app translates `reason` and `details`. */
export class CommandError extends Error {
    /**
     * @param {string} reason Refusal reason of the backend contract.
     * @param {string} message
     * @param {object} [details] JSON values.
     */
    constructor(reason, message, details = {}) {
        super(message);
        this.name = 'CommandError';
        this.reason = reason;
        this.details = details;
    }
}
