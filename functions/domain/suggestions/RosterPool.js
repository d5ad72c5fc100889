const MAX_ROSTER_COUNT = 20;
const INITIAL_PRICE = 100;
const PRICE_SMOOTHING = 0.1;

const isSameRoster = (first, second) =>
    first.length === second.length && first.every((option, index) => option === second[index]);

/** The warm start of the exact searches: an estimate of each group's price, and rosters that are cheap at it. */
export class RosterPool {
    iterationCount = 0;

    /** @param {import('./model.js').Model} model */
    constructor({ demands, employees }) {
        this.prices = new Float64Array(demands.length).fill(INITIAL_PRICE);
        /** By employee, the most recent last. */
        this.rosterLists = employees.map(() => []);
    }

    /** @param {import('./PriceSearch.js').PriceSearch} search */
    recordIteration({ rosters, multipliers }) {
        const { prices, rosterLists } = this;
        this.iterationCount += 1;
        const smoothing = Math.max(1 / this.iterationCount, PRICE_SMOOTHING);
        multipliers.forEach((multiplier, group) => (prices[group] += smoothing * (multiplier - prices[group])));
        rosters.forEach((roster, index) => {
            if (rosterLists[index].at(-1) !== roster) {
                rosterLists[index] = rosterLists[index].filter((other) => !isSameRoster(roster, other));
                if (rosterLists[index].push(roster) > MAX_ROSTER_COUNT) {
                    rosterLists[index].shift();
                }
            }
        });
    }
}
