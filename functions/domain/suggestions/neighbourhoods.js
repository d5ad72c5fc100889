import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { ExactSearch } from './exact/ExactSearch.js';
import { getNetCost, listGroups, subtractRoster } from './model.js';
import { pickItem } from './random.js';

const [MIN_SIZE, INITIAL_SIZE] = [3, 8];
const [SIZE_GROWTH, SIZE_DECAY] = [1.1, 0.85];
const MAX_ITERATION_COUNT = 100;
const SEED_SAMPLE_COUNT = 4;
const ATTEMPTS_PER_MEMBER = 20;

/** Among a few random employees, the one whose roster has the highest reduced cost. */
const selectSeed = ({ model, incumbent, pool, unsolvedIndexes, getRandom }) => {
    const indexes = [...unsolvedIndexes];
    return maxBy(
        Array.from({ length: SEED_SAMPLE_COUNT }, () => pickItem(indexes, getRandom)),
        (index) => {
            const getCost = (roster) => getNetCost(model.employees[index], roster, pool.prices);
            return getCost(incumbent.rosters[index]) - Math.min(...pool.rosterLists[index].map(getCost));
        },
    );
};

/**
 * For each employee, one list of partners per slot that a pool roster of theirs takes or releases: those who hold
 * a taken slot, or whose own pool rosters take a released one.
 */
const listPartners = ({ model: { demands, employees }, incumbent, pool }) => {
    const [holders, takers] = [0, 1].map(() => Array.from(demands, () => []));
    return employees.map((employee, index) => {
        const ownRoster = incumbent.rosters[index];
        const partnerLists = [];
        listGroups(employee, ownRoster).forEach((group) => holders[group].push(index));
        for (const roster of pool.rosterLists[index]) {
            for (const group of listGroups(employee, subtractRoster(roster, ownRoster))) {
                takers[group].push(index);
                partnerLists.push(holders[group]);
            }
            for (const group of listGroups(employee, subtractRoster(ownRoster, roster))) {
                holders[group].push(index);
                partnerLists.push(takers[group]);
            }
        }
        return partnerLists;
    });
};

const selectNeighbourhood = (context, size) => {
    const pickRandom = (items = []) => pickItem(items, context.getRandom);
    const partners = listPartners(context);
    const members = [selectSeed(context)];
    for (let attempt = 0; members.length < size && attempt < ATTEMPTS_PER_MEMBER * size; attempt += 1) {
        const partner = pickRandom(pickRandom(partners[pickRandom(members)]));
        if (partner !== undefined && !members.includes(partner)) {
            members.push(partner);
        }
    }
    return members;
};

/**
 * Large neighbourhood search: reassigns a few related employees exactly, and yields, without end. The neighbourhoods
 * grow while they are solved quickly.
 *
 * @type {(context: import('./index.js').SearchContext) => Generator}
 */
export function* searchNeighbourhoods(context) {
    for (let size = INITIAL_SIZE; ;) {
        const search = new ExactSearch(context, selectNeighbourhood(context, size), { isComponent: false }).optimize();
        if (context.budget.advanceSearch(search, MAX_ITERATION_COUNT / 2)) {
            size *= SIZE_GROWTH;
        } else if (!context.budget.advanceSearch(search, MAX_ITERATION_COUNT / 2)) {
            size *= SIZE_DECAY;
        }
        size = clamp(size, MIN_SIZE, context.unsolvedIndexes.size);
        yield;
    }
}
