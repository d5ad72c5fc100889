import { getLoadPenalty } from './model.js';

const MAX_NODE_COUNT = 100;
const MAX_ATTEMPT_COUNT = 2;
const MIN_MINUTE_PRICE_STEP = 0.004;
const MIN_IMPROVEMENT = 1e-6;

/** The reachable weekly totals at which the load penalty changes slope. A linear bound is tight at one of them. */
const listCornerMinutes = ({ durations, maxShiftCount, maxMinutes, targetMinutes }) => {
    const distinctDurations = [...new Set(durations)];
    const shiftCountsByTotal = new Map([[0, 0]]);
    shiftCountsByTotal.forEach((shiftCount, total) => {
        for (const duration of shiftCount < maxShiftCount ? distinctDurations : []) {
            if (total + duration <= maxMinutes && !shiftCountsByTotal.has(total + duration)) {
                shiftCountsByTotal.set(total + duration, shiftCount + 1);
            }
        }
    });
    const totals = new Float64Array(shiftCountsByTotal.keys()).sort();
    const getSlope = (from, to) =>
        (getLoadPenalty(to, targetMinutes) - getLoadPenalty(from, targetMinutes)) / (to - from);
    return totals.filter(
        (total, index) =>
            index === 0 ||
            index === totals.length - 1 ||
            getSlope(totals[index - 1], total) !== getSlope(total, totals[index + 1]),
    );
};

/**
 * Finds one employee's cheapest roster at given slot prices, by branch and bound. The bound replaces the load
 * penalty and `maxMinutes` by a price per minute, which leaves a shortest path through the options.
 */
export class RosterOptimizer {
    /** Chosen options in order of start. It is replaced, never mutated, and always meets every hard constraint. */
    roster = [];
    minutePrice = 0;
    minutePriceStep = 0.1;
    bestCost = Infinity;
    loadBound = -Infinity;
    remainingNodeCount = 0;

    /** @param {import('./model.js').EmployeeModel} employee */
    constructor(employee) {
        const optionCount = employee.groupIndexes.length;
        this.employee = employee;
        this.cornerMinutes = listCornerMinutes(employee);
        this.relaxedCosts = new Float64Array(optionCount);
        /** Row `shiftCount`, column `option`: the least relaxed cost of at most that many shifts from that option on. */
        this.suffixBounds = new Float64Array((optionCount + 1) * (employee.maxShiftCount + 1));
        this.path = new Array(employee.maxShiftCount).fill(0);
    }

    /** @param {Float64Array} prices What taking a slot of each group earns. */
    improveRoster(prices) {
        const { groupIndexes, affinityCosts, durations, targetMinutes, maxShiftCount } = this.employee;
        let cost = 0;
        let minutes = 0;
        for (const option of this.roster) {
            cost += affinityCosts[option] - prices[groupIndexes[option]];
            minutes += durations[option];
        }
        this.bestCost = cost + getLoadPenalty(minutes, targetMinutes) - MIN_IMPROVEMENT;
        this.remainingNodeCount = 0;
        for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && this.remainingNodeCount <= 0; attempt += 1) {
            const preferredMinutes = this.computeLoadBound();
            if (this.computeSuffixBounds(prices) + this.loadBound >= this.bestCost) {
                return;
            }
            this.remainingNodeCount = MAX_NODE_COUNT;
            this.extendPath(0, maxShiftCount, 0, 0);
            this.adjustMinutePrice(Math.sign(this.getRelaxedMinutes() - preferredMinutes));
        }
    }

    /** Sets `loadBound` and returns the total that attains it. */
    computeLoadBound() {
        const { cornerMinutes, minutePrice, employee } = this;
        let preferredMinutes = 0;
        this.loadBound = Infinity;
        for (let index = 0; index < cornerMinutes.length; index += 1) {
            const bound =
                getLoadPenalty(cornerMinutes[index], employee.targetMinutes) - minutePrice * cornerMinutes[index];
            if (bound < this.loadBound) {
                this.loadBound = bound;
                preferredMinutes = cornerMinutes[index];
            }
        }
        return preferredMinutes;
    }

    /** Fills `suffixBounds` and returns the bound of the whole week. */
    computeSuffixBounds(prices) {
        const { relaxedCosts, suffixBounds, minutePrice } = this;
        const { groupIndexes, affinityCosts, durations, nextOptions, maxShiftCount } = this.employee;
        const optionCount = relaxedCosts.length;
        for (let option = 0; option < optionCount; option += 1) {
            relaxedCosts[option] =
                affinityCosts[option] - prices[groupIndexes[option]] + minutePrice * durations[option];
        }
        let bound = 0;
        for (let shiftCount = 1; shiftCount <= maxShiftCount; shiftCount += 1) {
            const row = shiftCount * (optionCount + 1);
            const previousRow = row - optionCount - 1;
            bound = 0;
            for (let option = optionCount - 1; option >= 0; option -= 1) {
                const cost = relaxedCosts[option] + suffixBounds[previousRow + nextOptions[option]];
                bound = cost < bound ? cost : bound;
                suffixBounds[row + option] = bound;
            }
        }
        return bound;
    }

    extendPath(firstOption, freeShiftCount, pathMinutes, pathCost) {
        const { relaxedCosts, suffixBounds } = this;
        const { durations, nextOptions, targetMinutes, maxMinutes, maxShiftCount } = this.employee;
        const optionCount = relaxedCosts.length;
        const row = freeShiftCount * (optionCount + 1);
        const depth = maxShiftCount - freeShiftCount;
        this.remainingNodeCount -= 1;
        for (let option = firstOption; option < optionCount && this.remainingNodeCount > 0; option += 1) {
            const costLimit = this.bestCost - this.loadBound - pathCost;
            if (suffixBounds[row + option] >= costLimit) {
                return;
            }
            const minutes = pathMinutes + durations[option];
            if (
                minutes > maxMinutes ||
                relaxedCosts[option] + suffixBounds[row - optionCount - 1 + nextOptions[option]] >= costLimit
            ) {
                continue;
            }
            const relaxedCost = pathCost + relaxedCosts[option];
            const cost = relaxedCost - this.minutePrice * minutes + getLoadPenalty(minutes, targetMinutes);
            this.path[depth] = option;
            if (cost < this.bestCost) {
                this.bestCost = cost - MIN_IMPROVEMENT;
                this.roster = this.path.slice(0, depth + 1);
            }
            if (freeShiftCount > 1) {
                this.extendPath(nextOptions[option], freeShiftCount - 1, minutes, relaxedCost);
            }
        }
    }

    /** The length of the roster that attains the bound. */
    getRelaxedMinutes() {
        const { durations, nextOptions, maxShiftCount } = this.employee;
        const rowLength = durations.length + 1;
        let minutes = 0;
        for (let row = maxShiftCount * rowLength, option = 0; row > 0 && option < durations.length;) {
            if (this.suffixBounds[row + option] < this.suffixBounds[row + option + 1]) {
                minutes += durations[option];
                option = nextOptions[option];
                row -= rowLength;
            } else {
                option += 1;
            }
        }
        return minutes;
    }

    /** Tightens the next bound. The step grows while `direction` repeats and shrinks when it flips. */
    adjustMinutePrice(direction) {
        if (direction !== 0) {
            const growth = direction === Math.sign(this.minutePriceStep) ? 1.6 : 0.5;
            this.minutePriceStep = direction * Math.max(MIN_MINUTE_PRICE_STEP, Math.abs(this.minutePriceStep) * growth);
            this.minutePrice += this.minutePriceStep;
        }
    }
}
