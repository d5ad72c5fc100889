import { clamp } from 'es-toolkit/math';
import { RosterOptimizer } from './RosterOptimizer.js';

/** Above the penalty of any one assignment. A group that reaches this price stays short of people. */
const MAX_PRICE = 6000;
const INITIAL_MULTIPLIER = 100;
const MULTIPLIER_STEP = 0.3;
const [INITIAL_WEIGHT, MAX_WEIGHT] = [2000, 3000];
const WEIGHT_GROWTH = 1.3;
/** Random price changes, as a share of the weight, break ties between equal employees. */
const PERTURBATION = 0.5;
const TREND_SMOOTHING = 0.3;
const PERSISTENT_TREND = 0.5;
const [MIN_ROLE_STEP, MAX_ROLE_STEP] = [0.1, 30];
const ROLE_STEP_GROWTH = 1.2;

/** The Park-Miller generator, since `Math.random` takes no seed. */
const createRandom = (seed) => {
    const modulus = 2 ** 31 - 1;
    let state = (Math.abs(seed) % (modulus - 1)) + 1;
    return () => (state = (state * 48271) % modulus) / modulus;
};

/**
 * An augmented Lagrangian search. Each employee in turn picks their best roster at the current slot prices, whatever
 * others hold. A group's price then rises while it is short of people and falls while it has too many.
 */
export class PriceSearch {
    /**
     * @param {ReturnType<import('./model.js').compileModel>} model
     * @param {{seed: number, minWeight: number}} settings
     */
    constructor({ groups, employees }, { seed, minWeight }) {
        const roles = [...new Set(groups.map(({ role }) => role))];
        this.minWeight = minWeight;
        this.getRandom = createRandom(seed);
        this.optimizers = employees.map((employee) => new RosterOptimizer(employee));
        this.visitOrder = [...this.optimizers];
        /** Slots minus takers of each group; `trends` is a moving average of its sign. */
        this.shortages = Int32Array.from(groups, ({ slotIds }) => slotIds.length);
        this.trends = new Float64Array(groups.length);
        this.multipliers = new Float64Array(groups.length).fill(INITIAL_MULTIPLIER);
        /** Of the quadratic penalty on a shortage. A high weight balances a group fast; a low one prices it finely. */
        this.weights = new Float64Array(groups.length).fill(INITIAL_WEIGHT);
        this.perturbations = new Float64Array(groups.length);
        this.prices = new Float64Array(groups.length);
        this.roleIndexes = Int32Array.from(groups, ({ role }) => roles.indexOf(role));
        this.roleSteps = new Float64Array(roles.length);
        this.relativeDurations = Float64Array.from(groups, ({ start, end }) => (end - start) / 480);
    }

    get rosters() {
        return this.optimizers.map(({ roster }) => roster);
    }

    /** @param {number} weightDecay The factor for the weight of each group with no persistent imbalance. */
    runIteration(weightDecay) {
        this.improveRosters();
        this.updateRoleSteps();
        this.updateMultipliers(weightDecay);
    }

    updatePrice(group) {
        const weight = this.weights[group];
        const price = this.multipliers[group] + weight * (this.shortages[group] - 0.5);
        this.prices[group] = Math.min(MAX_PRICE, price) + weight * this.perturbations[group];
    }

    addToShortages({ employee, roster }, amount) {
        for (const option of roster) {
            this.shortages[employee.groupIndexes[option]] += amount;
            this.updatePrice(employee.groupIndexes[option]);
        }
    }

    improveRosters() {
        const { visitOrder, prices, getRandom } = this;
        for (let group = 0; group < prices.length; group += 1) {
            this.perturbations[group] = (getRandom() - 0.5) * PERTURBATION;
            this.updatePrice(group);
        }
        for (let index = visitOrder.length - 1; index >= 0; index -= 1) {
            const randomIndex = Math.floor(getRandom() * (index + 1));
            const optimizer = visitOrder[randomIndex];
            visitOrder[randomIndex] = visitOrder[index];
            visitOrder[index] = optimizer;
            this.addToShortages(optimizer, 1);
            optimizer.improveRoster(prices);
            this.addToShortages(optimizer, -1);
        }
    }

    /** A shortage that only moves between the groups of a role ends when all their prices rise together. */
    updateRoleSteps() {
        const roleShortages = new Int32Array(this.roleSteps.length);
        for (let group = 0; group < this.shortages.length; group += 1) {
            if (this.multipliers[group] < MAX_PRICE && Math.abs(this.trends[group]) < PERSISTENT_TREND) {
                roleShortages[this.roleIndexes[group]] += this.shortages[group];
            }
        }
        this.roleSteps = this.roleSteps.map((step, role) =>
            roleShortages[role] > 0 ? clamp(step * ROLE_STEP_GROWTH, MIN_ROLE_STEP, MAX_ROLE_STEP) : 0,
        );
    }

    updateMultipliers(weightDecay) {
        const { shortages, trends, multipliers, weights } = this;
        for (let group = 0; group < shortages.length; group += 1) {
            const direction = Math.sign(shortages[group]);
            const roleStep = this.roleSteps[this.roleIndexes[group]] * this.relativeDurations[group];
            multipliers[group] = Math.min(
                MAX_PRICE,
                multipliers[group] + MULTIPLIER_STEP * weights[group] * shortages[group] + roleStep,
            );
            trends[group] += TREND_SMOOTHING * (direction - trends[group]);
            const isPersistent = multipliers[group] < MAX_PRICE && trends[group] * direction > PERSISTENT_TREND;
            weights[group] = clamp(
                weights[group] * (isPersistent ? WEIGHT_GROWTH : weightDecay),
                this.minWeight,
                MAX_WEIGHT,
            );
        }
    }
}
