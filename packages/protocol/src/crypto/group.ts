/** secp256k1 with the strict encodings of docs/protocol.md. */
import type { WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { EncodingError } from '../errors';
import { baseField, keyAgreement, Point as CurvePoint } from './curve';

export type Point = WeierstrassPoint<bigint>;
export const Point = CurvePoint;
export const GENERATOR = Point.BASE;
export const IDENTITY = Point.ZERO;
/** Arithmetic modulo the group order. */
export const scalarField = Point.Fn;

export const POINT_HEX_LENGTH = 130;
export const COMPRESSED_POINT_HEX_LENGTH = 66;
export const SCALAR_HEX_LENGTH = 64;

const CURVE_B = Point.CURVE().b;

const POINT_PATTERN = /^04[0-9a-f]{128}$/;
const COMPRESSED_POINT_PATTERN = /^0[23][0-9a-f]{64}$/;
const SCALAR_PATTERN = /^[0-9a-f]{64}$/;

/** An ElGamal ciphertext: (A, B) = (rG, mG + rH). */
export interface Ciphertext {
	A: Point;
	B: Point;
}

export function createRandomScalar(): bigint {
	return scalarField.fromBytes(keyAgreement.utils.randomSecretKey());
}

export function encodePoint(point: Point): string {
	return point.toHex(false);
}

export function encodeScalar(scalar: bigint): string {
	return bytesToHex(scalarField.toBytes(scalar));
}

export function decodePoint(hex: string): Point {
	if (!POINT_PATTERN.test(hex)) throw new EncodingError('expected an uncompressed SEC1 point');
	const x = BigInt(`0x${hex.slice(2, 66)}`);
	const y = BigInt(`0x${hex.slice(66)}`);
	// The cofactor is 1, so y² = x³ + 7 is the whole check. `Point.fromHex` takes several times as long.
	const isOnCurve =
		baseField.isValid(x) && baseField.isValid(y) && baseField.create(y * y - x * x * x) === CURVE_B;
	if (!isOnCurve) throw new EncodingError(`point ${hex} is not on the curve`);
	return Point.fromAffine({ x, y });
}

export function decodeCompressedPoint(hex: string): Point {
	if (!COMPRESSED_POINT_PATTERN.test(hex)) {
		throw new EncodingError('expected a compressed SEC1 point');
	}
	try {
		return Point.fromHex(hex);
	} catch {
		throw new EncodingError(`point ${hex} is not on the curve`);
	}
}

export function decodeScalar(hex: string): bigint {
	if (!SCALAR_PATTERN.test(hex)) throw new EncodingError('expected a 32-byte scalar');
	const scalar = BigInt(`0x${hex}`);
	if (!scalarField.isValidNot0(scalar)) throw new EncodingError('scalar is outside 1..n-1');
	return scalar;
}
