/** Digits d_i with |d_i| <= 2^(windowBits - 1) and scalar = Σ d_i 2^(i windowBits). */
export function toSignedDigits(scalar: bigint, windowBits: number): number[] {
	const radix = 1 << windowBits;
	const bits = scalar.toString(2);
	const digits: number[] = [];
	let carry = 0;
	for (let end = bits.length; end > 0; end -= windowBits) {
		const value = parseInt(bits.slice(Math.max(0, end - windowBits), end), 2) + carry;
		carry = value > radix / 2 ? 1 : 0;
		digits.push(value - carry * radix);
	}
	if (carry) digits.push(carry);
	return digits;
}
