import { EncodingError } from '../errors';
import {
	decodePoint,
	decodeScalar,
	type Point,
	POINT_HEX_LENGTH,
	SCALAR_HEX_LENGTH,
} from './group';

/** Reads consecutive fixed-length fields. Every method throws `EncodingError` on invalid input. */
export class HexReader {
	private offset = 0;

	constructor(private readonly hex: string) {}

	readHex(length: number): string {
		if (this.offset + length > this.hex.length) {
			throw new EncodingError(`expected at least ${this.offset + length} hex digits`);
		}
		this.offset += length;
		return this.hex.slice(this.offset - length, this.offset);
	}

	readPoint(): Point {
		return decodePoint(this.readHex(POINT_HEX_LENGTH));
	}

	readScalar(): bigint {
		return decodeScalar(this.readHex(SCALAR_HEX_LENGTH));
	}

	assertEnd(): void {
		if (this.offset !== this.hex.length) {
			throw new EncodingError(`expected ${this.offset} hex digits, got ${this.hex.length}`);
		}
	}
}
