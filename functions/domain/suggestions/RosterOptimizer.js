import { getLoadPenalty, getNetCost } from './model.js';
import { RosterBound } from './RosterBound.js';

const MIN_IMPROVEMENT = 1e-6;
/** A bound this far under the best cost prunes little, so it is tightened first, a few times at most. */
const [MAX_BOUND_GAP, MAX_ATTEMPT_COUNT] = [150, 6];
/** Many distinct shift lengths multiply the labels. These visit limits bound the time and memory of a call. */
const [MAX_VISIT_COUNT, MAX_IMPROVEMENT_VISIT_COUNT] = [100_000, 15_000];
/** Outweighs any price. A required option earns it, and a forbidden one costs it. */
const FIXED_OPTION_COST = 1e8;

/**
 * @typedef {object} Label A partial roster.
 * @property {?Label} parent The same roster without its last shift, `option`.
 * @property {number} option
 * @property {number} minutes
 * @property {number} freeShiftCount
 * @property {number} relaxedCost
 * @property {?Label} nextPending Links the labels whose rest ends before the same option.
 */

/** Maps a hash of `minutes` and `freeShiftCount` to an index of the active labels. Readers verify the entry. */
const activeIndexes = new Int32Array(2 ** 15);

const hashState = ({ minutes, freeShiftCount }) => (minutes * 8 + freeShiftCount) % activeIndexes.length;

/** Adds `label` to `activeLabels`, of which only the cheapest with equal minutes and shift count stays. */
const activateLabel = (activeLabels, label) => {
    const index = activeIndexes[hashState(label)];
    const other = index < activeLabels.length ? activeLabels[index] : null;
    if (other?.minutes !== label.minutes || other.freeShiftCount !== label.freeShiftCount) {
        activeIndexes[hashState(label)] = activeLabels.push(label) - 1;
    } else if (label.relaxedCost < other.relaxedCost) {
        activeLabels[index] = label;
    }
};

const deactivateLabel = (activeLabels, index) => {
    activeLabels[index] = activeLabels[activeLabels.length - 1];
    activeIndexes[hashState(activeLabels.pop())] = index;
};

const buildRoster = (lastLabel) => {
    const roster = [];
    for (let label = lastLabel; label.parent !== null; label = label.parent) {
        roster.push(label.option);
    }
    return roster.reverse();
};

/**
 * Finds one employee's cheapest roster at given slot prices, by dynamic programming over partial rosters.
 */
export class RosterOptimizer {
    /** Chosen options in order of start. It is replaced, never mutated, and always meets every hard constraint. */
    roster = [];
    /** @type {?Label} */
    bestLabel = null;
    bestCost = Infinity;
    /** What the required options earn. */
    costOffset = 0;
    /** Whether a call has reached its visit limit, and so may have missed the cheapest roster. */
    isTruncated = false;

    /** @param {import('./model.js').EmployeeModel} employee */
    constructor(employee) {
        this.employee = employee;
        this.bound = new RosterBound(employee);
        this.optionCosts = new Float64Array(employee.affinityCosts);
        this.pendingLabels = new Array(employee.durations.length).fill(null);
    }

    /** @param {Float64Array} prices What taking a slot of each group earns. */
    improveRoster(prices) {
        const costLimit = getNetCost(this.employee, this.roster, prices) - MIN_IMPROVEMENT;
        this.findCheaperRoster(prices, costLimit, MAX_IMPROVEMENT_VISIT_COUNT);
    }

    /** Makes `findCheaperRoster` take `option`, or avoid it, until `releaseOption`. */
    fixOption(option, isRequired) {
        this.optionCosts[option] += isRequired ? -FIXED_OPTION_COST : FIXED_OPTION_COST;
        this.costOffset += isRequired ? FIXED_OPTION_COST : 0;
    }

    releaseOption(option) {
        this.costOffset -= this.optionCosts[option] < 0 ? FIXED_OPTION_COST : 0;
        this.optionCosts[option] = this.employee.affinityCosts[option];
    }

    /**
     * Sets `roster` to the cheapest roster and `bestCost` to its net cost, if that is under `costLimit`.
     *
     * @type {(prices: Float64Array, costLimit: number, maxVisitCount?: number) => boolean} Whether it is.
     */
    findCheaperRoster(prices, costLimit, maxVisitCount = MAX_VISIT_COUNT) {
        this.bestCost = costLimit - this.costOffset;
        this.bestLabel = null;
        this.searchLabels(prices, maxVisitCount);
        this.bestCost += this.costOffset;
        this.roster = this.bestLabel === null ? this.roster : buildRoster(this.bestLabel);
        return this.bestLabel !== null;
    }

    searchLabels(prices, maxVisitCount) {
        const emptyLabel = this.createLabel(null, 0, 0, this.employee.maxShiftCount, 0);
        for (let attempt = 1, isLastAttempt = false; !isLastAttempt; attempt += 1) {
            const lowerBound = this.bound.computeBound(this.optionCosts, prices);
            if (lowerBound >= this.bestCost) {
                return;
            }
            const pathMinutes = this.followShortestPath(emptyLabel).minutes;
            isLastAttempt = this.bestCost - lowerBound < MAX_BOUND_GAP || attempt === MAX_ATTEMPT_COUNT;
            if (isLastAttempt && lowerBound < this.bestCost) {
                this.enumerateLabels(emptyLabel, maxVisitCount);
            }
            this.bound.adjustMinutePrice(pathMinutes);
        }
    }

    /** Returns a new label, which becomes `bestLabel` if it is feasible and costs less than `bestCost`. */
    createLabel(parent, option, minutes, freeShiftCount, relaxedCost) {
        const label = { parent, option, minutes, freeShiftCount, relaxedCost, nextPending: null };
        const cost =
            relaxedCost - this.bound.minutePrice * minutes + getLoadPenalty(minutes, this.employee.targetMinutes);
        if (cost < this.bestCost && minutes <= this.employee.maxMinutes) {
            this.bestCost = cost - MIN_IMPROVEMENT;
            this.bestLabel = label;
        }
        return label;
    }

    extendLabel(label, option) {
        const minutes = label.minutes + this.employee.durations[option];
        const relaxedCost = label.relaxedCost + this.bound.relaxedCosts[option];
        return this.createLabel(label, option, minutes, label.freeShiftCount - 1, relaxedCost);
    }

    /** Returns the label that attains the bound. It may exceed `maxMinutes`. */
    followShortestPath(emptyLabel) {
        const { nextOptions } = this.employee;
        let label = emptyLabel;
        for (let option = 0; label.freeShiftCount > 0 && option < nextOptions.length;) {
            const { freeShiftCount } = label;
            if (
                this.bound.getSuffixBound(option, freeShiftCount) <
                this.bound.getSuffixBound(option + 1, freeShiftCount)
            ) {
                label = this.extendLabel(label, option);
                option = nextOptions[option];
            } else {
                option += 1;
            }
        }
        return label;
    }

    /** Offers each option, in order of start, to the labels whose rest has ended and that can beat `bestCost`. */
    enumerateLabels(emptyLabel, maxVisitCount) {
        const { pendingLabels } = this;
        const { relaxedCosts, suffixBounds, rowStarts, loadBound } = this.bound;
        const { durations, nextOptions, maxMinutes } = this.employee;
        const activeLabels = [emptyLabel];
        for (let option = 0, visitCount = 0; option < durations.length; option += 1) {
            for (let label = pendingLabels[option]; label !== null; label = label.nextPending) {
                activateLabel(activeLabels, label);
            }
            pendingLabels[option] = null;
            visitCount += activeLabels.length;
            if (visitCount > maxVisitCount) {
                this.isTruncated = true;
                pendingLabels.fill(null);
                return;
            }
            const nextOption = nextOptions[option];
            const row = rowStarts[option];
            const takeRow = rowStarts[nextOption];
            for (let index = activeLabels.length - 1; index >= 0; index -= 1) {
                const label = activeLabels[index];
                const costLimit = this.bestCost - loadBound - label.relaxedCost;
                if (suffixBounds[row + label.freeShiftCount] >= costLimit) {
                    deactivateLabel(activeLabels, index);
                } else if (
                    relaxedCosts[option] + suffixBounds[takeRow + label.freeShiftCount - 1] < costLimit &&
                    label.minutes + durations[option] <= maxMinutes
                ) {
                    const extended = this.extendLabel(label, option);
                    if (extended.freeShiftCount > 0 && nextOption < durations.length) {
                        extended.nextPending = pendingLabels[nextOption];
                        pendingLabels[nextOption] = extended;
                    }
                }
            }
        }
    }
}
