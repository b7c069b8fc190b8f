/**
 * noble's secp256k1, ECDH and FROST over a base field that reduces without division. Hermes divides
 * BigInts bit by bit, so that `%` took most of the time of every point operation.
 */
import { createFROST } from '@noble/curves/abstract/frost.js';
import { Field, FpPow, type IField } from '@noble/curves/abstract/modular.js';
import { ecdh, weierstrass } from '@noble/curves/abstract/weierstrass.js';
import { secp256k1, secp256k1_hasher } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';

const CURVE = secp256k1.Point.CURVE();
const PRIME = CURVE.p;
const MAX_UINT256 = 2n ** 256n - 1n;
// 2^256 ≡ 2^32 + 977 (mod p).
const OVERFLOW_FACTOR = 2n ** 256n - PRIME;
const GENERATOR_WINDOW_BITS = 4;

/** Returns `value` mod p, for an integer of any size and sign. */
function reduceElement(value: bigint): bigint {
	let remainder = value;
	while (remainder > MAX_UINT256 || remainder < 0n) {
		remainder = (remainder >> 256n) * OVERFLOW_FACTOR + (remainder & MAX_UINT256);
	}
	return remainder < PRIME ? remainder : remainder - PRIME;
}

const fieldOverrides: Partial<IField<bigint>> = {
	create: reduceElement,
	neg: (value) => reduceElement(PRIME - value),
	add: (left, right) => reduceElement(left + right),
	sub: (left, right) => reduceElement(left + PRIME - right),
	mul: (left, right) => reduceElement(left * right),
	sqr: (value) => reduceElement(value * value),
	pow: (base, exponent) => FpPow(baseField, base, exponent),
};

export const baseField = Object.setPrototypeOf(fieldOverrides, Field(PRIME)) as IField<bigint>;

export const Point = weierstrass(CURVE, { Fp: baseField });
// noble builds the generator's table in one block, on first use. The default of 6 bits gives a table
// of 2,080 points, which blocks Hermes for over 100 ms; this one has 776.
Point.BASE.precompute(GENERATOR_WINDOW_BITS);

export const keyAgreement = ecdh(Point);

/** The parameters of noble's `secp256k1_FROST`. */
export const frost = createFROST({
	name: 'FROST-secp256k1-SHA256-v1',
	Point,
	hashToScalar: (message, options) => secp256k1_hasher.hashToScalar(message, options),
	hash: sha256,
});
