const ZERO_TOLERANCE = 1e-11;

/** @type {(vector: Float64Array, indexes: number[]) => number} */
export const sumEntries = (vector, indexes) => {
    let sum = 0;
    for (let index = 0; index < indexes.length; index += 1) {
        sum += vector[indexes[index]];
    }
    return sum;
};

/** The dense inverse of a simplex basis, initially the identity matrix. */
export class BasisInverse {
    /** @param {number} size */
    constructor(size) {
        /** The rows, and then their squared norms, in one array so that a snapshot is one copy. */
        this.entries = new Float64Array(size * (size + 1));
        this.rows = Array.from({ length: size }, (_, row) => this.entries.subarray(row * size, (row + 1) * size));
        this.rows.forEach((row, position) => (row[position] = 1));
        this.squaredNorms = this.entries.subarray(size * size).fill(1);
        this.nonzeroIndexes = new Int32Array(size);
    }

    /** Replaces the basis column at `position` by one whose product with the inverse is `direction`. */
    replaceColumn(position, direction) {
        const { rows, squaredNorms, nonzeroIndexes } = this;
        const pivotRow = rows[position];
        let nonzeroCount = 0;
        let pivotNorm = 0;
        for (let index = 0; index < pivotRow.length; index += 1) {
            pivotRow[index] = Math.abs(pivotRow[index]) > ZERO_TOLERANCE ? pivotRow[index] / direction[position] : 0;
            if (pivotRow[index] !== 0) {
                pivotNorm += pivotRow[index] * pivotRow[index];
                nonzeroIndexes[nonzeroCount] = index;
                nonzeroCount += 1;
            }
        }
        squaredNorms[position] = pivotNorm;
        for (let other = 0; other < rows.length; other += 1) {
            const factor = direction[other];
            if (other !== position && Math.abs(factor) > ZERO_TOLERANCE) {
                const row = rows[other];
                let product = 0;
                for (let nonzero = 0; nonzero < nonzeroCount; nonzero += 1) {
                    const index = nonzeroIndexes[nonzero];
                    const entry = row[index];
                    const pivotEntry = pivotRow[index];
                    product += entry * pivotEntry;
                    row[index] = entry - factor * pivotEntry;
                }
                const squaredNorm = squaredNorms[other] + factor * (factor * pivotNorm - 2 * product);
                squaredNorms[other] = Math.max(ZERO_TOLERANCE, squaredNorm);
            }
        }
    }

    /** Replaces the row at `position` by the negated sum of the rows at `positions`. */
    setNegatedSum(position, positions) {
        const target = this.rows[position];
        this.squaredNorms[position] = 0;
        for (let index = 0; index < target.length; index += 1) {
            let sum = 0;
            for (let term = 0; term < positions.length; term += 1) {
                sum += this.rows[positions[term]][index];
            }
            target[index] = -sum;
            this.squaredNorms[position] += sum * sum;
        }
    }
}
