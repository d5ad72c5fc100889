/** @type {(seed: number) => () => number} The Park-Miller generator, since `Math.random` takes no seed. */
export const createRandom = (seed) => {
    const modulus = 2 ** 31 - 1;
    let state = (Math.abs(seed) % (modulus - 1)) + 1;
    return () => (state = (state * 48271) % modulus) / modulus;
};

/** @type {<T>(items: T[], getRandom: () => number) => T | undefined} */
export const pickItem = (items, getRandom) => items[Math.floor(getRandom() * items.length)];
