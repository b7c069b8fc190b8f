import type { Sliced } from '../slices';
import { GENERATOR, IDENTITY, type Point } from './group';

function getLookupKey(point: Point): string {
	return point.is0() ? '' : point.toHex();
}

/** For each point, the m in 0..`maxValue` with point = mG, or null. Baby-step giant-step. */
export function* findDiscreteLogs(points: Point[], maxValue: number): Sliced<(number | null)[]> {
	// One table serves all points, so the balanced size is √(maxValue × point count).
	const stride = Math.min(maxValue + 1, Math.ceil(Math.sqrt((maxValue + 1) * points.length)));
	const babySteps = new Map<string, number>();
	let multiple = IDENTITY;
	for (let value = 0; value < stride; value++) {
		babySteps.set(getLookupKey(multiple), value);
		multiple = multiple.add(GENERATOR);
		yield;
	}

	function* findDiscreteLog(point: Point): Sliced<number | null> {
		let remainder = point;
		for (let offset = 0; offset <= maxValue; offset += stride) {
			const value = babySteps.get(getLookupKey(remainder));
			if (value !== undefined) return offset + value <= maxValue ? offset + value : null;
			remainder = remainder.subtract(multiple);
			yield;
		}
		return null;
	}

	const values: (number | null)[] = [];
	for (const point of points) values.push(yield* findDiscreteLog(point));
	return values;
}
