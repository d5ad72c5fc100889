/** What a run may spend: time, or iterations if `maxIterationCount` is set. */
export class Budget {
    iterationCount = 0;
    startedAt = performance.now();

    /**
     * @param {number} timeLimitMs
     * @param {number} [maxIterationCount]
     */
    constructor(timeLimitMs, maxIterationCount) {
        this.timeLimitMs = timeLimitMs;
        this.maxIterationCount = maxIterationCount;
    }

    /**
     * Runs `search`, which yields after each iteration, for at most `iterationCount` iterations.
     *
     * @type {(search: Generator, iterationCount: number) => boolean} Whether `search` has finished.
     */
    advanceSearch(search, iterationCount) {
        for (let iteration = 0; iteration < iterationCount && this.progress < 1; iteration += 1) {
            const { done } = search.next();
            this.iterationCount += 1;
            if (done) {
                return true;
            }
        }
        return false;
    }

    /** The share spent, from 0 to 1. */
    get progress() {
        return this.maxIterationCount
            ? this.iterationCount / this.maxIterationCount
            : (performance.now() - this.startedAt) / this.timeLimitMs;
    }
}
