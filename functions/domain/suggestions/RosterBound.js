import { getLoadPenalty } from './model.js';

const MIN_MINUTE_PRICE_STEP = 0.004;

/** The sums of at most `maxShiftCount` durations, up to `maxMinutes`, in ascending order. */
const listReachableMinutes = ({ durations, maxShiftCount, maxMinutes }) => {
    const distinctDurations = [...new Set(durations)].sort((first, second) => first - second);
    const maxTotal = Math.min(maxMinutes, maxShiftCount * (distinctDurations.at(-1) ?? 0));
    const shiftCounts = new Uint16Array(maxTotal + 1).fill(maxShiftCount + 1, 1);
    const totals = [];
    for (let total = 0; total <= maxTotal; total += 1) {
        if (shiftCounts[total] <= maxShiftCount) {
            totals.push(total);
            for (
                let index = 0;
                index < distinctDurations.length && total + distinctDurations[index] <= maxTotal;
                index += 1
            ) {
                const nextTotal = total + distinctDurations[index];
                shiftCounts[nextTotal] = Math.min(shiftCounts[nextTotal], shiftCounts[total] + 1);
            }
        }
    }
    return totals;
};

/** The reachable weekly totals at which the load penalty changes slope. A linear bound is tight at one of them. */
const listCornerMinutes = (employee) => {
    const { targetMinutes } = employee;
    const totals = listReachableMinutes(employee);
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
 * Lower bounds on the net cost of one employee's rosters. A price per minute replaces the load penalty and
 * `maxMinutes`, which leaves a shortest path through the options. Its costs are called relaxed.
 */
export class RosterBound {
    minutePrice = 0;
    minutePriceStep = 0.1;
    /** The least load penalty net of the price of its minutes, and the total that attains it. */
    loadBound = -Infinity;
    preferredMinutes = 0;

    /** @param {import('./model.js').EmployeeModel} employee */
    constructor(employee) {
        const optionCount = employee.groupIndexes.length;
        this.employee = employee;
        this.cornerMinutes = listCornerMinutes(employee);
        this.relaxedCosts = new Float64Array(optionCount);
        /** At `rowStarts[option] + shiftCount`: the least relaxed cost of at most that many shifts from `option` on. */
        this.suffixBounds = new Float64Array((optionCount + 1) * (employee.maxShiftCount + 1));
        this.rowStarts = new Int32Array(optionCount + 1);
    }

    /** @type {(optionCosts: Float64Array, prices: Float64Array) => number} The bound of the whole week. */
    computeBound(optionCosts, prices) {
        this.computeLoadBound();
        this.computeSuffixBounds(optionCosts, prices);
        return this.loadBound + this.getSuffixBound(0, this.employee.maxShiftCount);
    }

    getSuffixBound(option, shiftCount) {
        return this.suffixBounds[this.rowStarts[option] + shiftCount];
    }

    computeLoadBound() {
        const { cornerMinutes, minutePrice, employee } = this;
        this.loadBound = Infinity;
        for (let index = 0; index < cornerMinutes.length; index += 1) {
            const bound =
                getLoadPenalty(cornerMinutes[index], employee.targetMinutes) - minutePrice * cornerMinutes[index];
            if (bound < this.loadBound) {
                this.loadBound = bound;
                this.preferredMinutes = cornerMinutes[index];
            }
        }
    }

    /** An option that cannot lower a bound shares the row of the following option. */
    computeSuffixBounds(optionCosts, prices) {
        const { relaxedCosts, suffixBounds, rowStarts, minutePrice } = this;
        const { groupIndexes, durations, nextOptions, maxShiftCount } = this.employee;
        let row = 0;
        for (let option = durations.length - 1; option >= 0; option -= 1) {
            const relaxedCost = optionCosts[option] - prices[groupIndexes[option]] + minutePrice * durations[option];
            if (relaxedCost < 0) {
                const skipRow = row;
                const takeRow = rowStarts[nextOptions[option]];
                row += maxShiftCount + 1;
                for (let shiftCount = 1; shiftCount <= maxShiftCount; shiftCount += 1) {
                    const skipCost = suffixBounds[skipRow + shiftCount];
                    const takeCost = relaxedCost + suffixBounds[takeRow + shiftCount - 1];
                    suffixBounds[row + shiftCount] = takeCost < skipCost ? takeCost : skipCost;
                }
            }
            relaxedCosts[option] = relaxedCost;
            rowStarts[option] = row;
        }
    }

    /** Tightens the next bound, given the minutes of the shortest path. The step grows until its direction flips. */
    adjustMinutePrice(pathMinutes) {
        const direction = Math.sign(pathMinutes - this.preferredMinutes);
        if (direction !== 0) {
            const growth = direction === Math.sign(this.minutePriceStep) ? 1.6 : 0.5;
            this.minutePriceStep = direction * Math.max(MIN_MINUTE_PRICE_STEP, Math.abs(this.minutePriceStep) * growth);
            this.minutePrice += this.minutePriceStep;
        }
    }
}
