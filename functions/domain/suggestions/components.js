import { groupBy } from 'es-toolkit/array';

/**
 * Partitions the indexes of the non-empty `groupLists` so that lists with a common group are in one component.
 *
 * @type {(groupLists: ArrayLike<number>[], groupCount: number) => number[][]}
 */
export const listComponents = (groupLists, groupCount) => {
    const parents = new Int32Array(groupCount).map((_, group) => group);
    const findRoot = (group) => {
        let root = group;
        while (parents[root] !== root) {
            parents[root] = parents[parents[root]];
            root = parents[root];
        }
        return root;
    };
    groupLists.forEach((groups) => groups.forEach((group) => (parents[findRoot(group)] = findRoot(groups[0]))));
    const indexes = [...groupLists.keys()].filter((index) => groupLists[index].length > 0);
    return Object.values(groupBy(indexes, (index) => findRoot(groupLists[index][0])));
};
