/** An affine transformation in the operand order of the PDF `cm` operator. */
export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** Missing elements default to those of the identity matrix. */
export function createMatrix(elements: readonly number[]): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = elements;
  return [a, b, c, d, e, f];
}

/** Returns the transformation that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d, e, f] = first;
  return [
    a * second[0] + b * second[2],
    a * second[1] + b * second[3],
    c * second[0] + d * second[2],
    c * second[1] + d * second[3],
    e * second[0] + f * second[2] + second[4],
    e * second[1] + f * second[3] + second[5],
  ];
}

export function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  return multiplyMatrices([1, 0, 0, 1, x, y], matrix);
}
