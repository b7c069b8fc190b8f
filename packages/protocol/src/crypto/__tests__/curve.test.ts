import { secp256k1, secp256k1_FROST } from '@noble/curves/secp256k1.js';
import fc from 'fast-check';

import { baseField, frost, keyAgreement, Point } from '../curve';

const { Fp: nobleField, Fn: nobleScalarField } = secp256k1.Point;
const PRIME = nobleField.ORDER;

const elements = fc.oneof(
	fc.constantFrom(0n, 1n, 2n ** 32n + 977n, 2n ** 128n, 2n ** 255n, PRIME - 2n, PRIME - 1n),
	fc.bigInt({ min: 0n, max: PRIME - 1n }),
);
const integers = fc.oneof(
	fc.constantFrom(-1n, -PRIME, PRIME, PRIME + 1n, 2n ** 256n - 1n, 2n ** 256n, -(2n ** 256n)),
	fc.bigInt({ min: -(2n ** 1024n), max: 2n ** 1024n }),
);

test("the field reduces any integer as noble's does", () => {
	fc.assert(
		fc.property(integers, (value) => baseField.create(value) === nobleField.create(value)),
		{ seed: 1, numRuns: 2000 },
	);
});

test.each(['add', 'sub', 'mul', 'pow'] as const)("the field's %s agrees with noble's", (name) => {
	fc.assert(
		fc.property(
			elements,
			elements,
			(left, right) => baseField[name](left, right) === nobleField[name](left, right),
		),
		{ seed: 1, numRuns: 500 },
	);
});

test.each(['neg', 'sqr'] as const)("the field's %s agrees with noble's", (name) => {
	fc.assert(
		fc.property(elements, (value) => baseField[name](value) === nobleField[name](value)),
		{ seed: 1, numRuns: 500 },
	);
});

test("multiplication and decompression agree with noble's secp256k1", () => {
	fc.assert(
		fc.property(fc.bigInt({ min: 1n, max: nobleScalarField.ORDER - 1n }), (scalar) => {
			const expected = secp256k1.Point.BASE.multiply(scalar);

			expect(Point.BASE.multiply(scalar).toHex(false)).toBe(expected.toHex(false));
			expect(Point.fromHex(expected.toHex(true)).toHex(false)).toBe(expected.toHex(false));
		}),
		{ seed: 1, numRuns: 20 },
	);
});

test("key agreement gives the secret of noble's secp256k1", () => {
	const ann = keyAgreement.keygen();
	const ben = secp256k1.keygen();

	expect(keyAgreement.getSharedSecret(ann.secretKey, ben.publicKey)).toEqual(
		secp256k1.getSharedSecret(ben.secretKey, ann.publicKey),
	);
});

test("key generation interoperates with noble's secp256k1_FROST", () => {
	const signers = { min: 2, max: 2 };
	const ann = frost.DKG.round1(frost.Identifier.derive('ann'), signers);
	const ben = secp256k1_FROST.DKG.round1(secp256k1_FROST.Identifier.derive('ben'), signers);
	const toBen = Object.values(frost.DKG.round2(ann.secret, [ben.public]));
	const toAnn = Object.values(secp256k1_FROST.DKG.round2(ben.secret, [ann.public]));

	expect(frost.DKG.round3(ann.secret, [ben.public], toAnn).public).toEqual(
		secp256k1_FROST.DKG.round3(ben.secret, [ann.public], toBen).public,
	);
});
