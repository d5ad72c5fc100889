import { clamp } from 'es-toolkit/math';
import { RosterOptimizer } from './RosterOptimizer.js';

/** Above the penalty of any one assignment. A group that reaches this price stays short of people. */
const MAX_PRICE = 6000;
const MULTIPLIER_STEP = 0.3;
const MAX_WEIGHT = 3000;
const WEIGHT_GROWTH = 1.3;
/** Random price changes, as a share of the weight, break ties between equal employees. */
const PERTURBATION = 0.5;
const TREND_SMOOTHING = 0.3;
const PERSISTENT_TREND = 0.5;
const [ROLE_STEP_PER_SLOT, MAX_ROLE_STEP] = [0.1, 30];
const ROLE_STEP_GROWTH = 1.5;

/**
 * An augmented Lagrangian search. Each employee in turn picks their best roster at the current slot prices, whatever
 * others hold. A group's price then rises while it is short of people and falls while it has too many.
 */
export class PriceSearch {
    /**
     * @param {ReturnType<import('./model.js').compileModel>} model
     * @param {{prices: Float64Array, weight: number, getRandom: () => number}} start
     */
    constructor({ groups, demands, employees }, { prices, weight, getRandom }) {
        const roles = [...new Set(groups.map(({ role }) => role))];
        this.getRandom = getRandom;
        this.optimizers = employees.map((employee) => new RosterOptimizer(employee));
        this.visitOrder = [...this.optimizers];
        /** Slots minus takers of each group; `trends` is a moving average of its sign. */
        this.shortages = demands.slice();
        this.trends = new Float64Array(groups.length);
        this.multipliers = prices.slice();
        /** Of the quadratic penalty on a shortage. A high weight balances a group fast; a low one prices it finely. */
        this.weights = new Float64Array(groups.length).fill(weight);
        this.perturbations = new Float64Array(groups.length);
        this.prices = new Float64Array(groups.length);
        this.roleIndexes = Int32Array.from(groups, ({ role }) => roles.indexOf(role));
        this.roleSteps = new Float64Array(roles.length);
        this.relativeDurations = Float64Array.from(groups, ({ start, end }) => (end - start) / 480);
    }

    get rosters() {
        return this.optimizers.map(({ roster }) => roster);
    }

    /**
     * @param {number} weightDecay The factor for the weight of each group with no persistent imbalance.
     * @param {number} minWeight
     */
    runIteration(weightDecay, minWeight) {
        this.improveRosters();
        this.updateRoleSteps();
        this.updateMultipliers(weightDecay, minWeight);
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

    /** An imbalance that only moves between the groups of a role ends when all their prices move together. */
    updateRoleSteps() {
        const roleShortages = new Int32Array(this.roleSteps.length);
        for (let group = 0; group < this.shortages.length; group += 1) {
            if (this.multipliers[group] < MAX_PRICE && Math.abs(this.trends[group]) < PERSISTENT_TREND) {
                roleShortages[this.roleIndexes[group]] += this.shortages[group];
            }
        }
        this.roleSteps = this.roleSteps.map((step, role) => {
            const direction = Math.sign(roleShortages[role]);
            const minStep = ROLE_STEP_PER_SLOT * Math.abs(roleShortages[role]);
            return direction * clamp(direction * step * ROLE_STEP_GROWTH, minStep, MAX_ROLE_STEP);
        });
    }

    updateMultipliers(weightDecay, minWeight) {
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
                minWeight,
                MAX_WEIGHT,
            );
        }
    }
}
