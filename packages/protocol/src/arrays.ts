/** Returns `items[index]`, which the caller knows to exist. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
	const item = items[index];
	if (item === undefined) {
		throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
	}
	return item;
}

/** Whether `values` is strictly ascending, which also excludes duplicates. */
export function isSorted(values: readonly string[]): boolean {
	return values.every((value, index) => index === 0 || getItem(values, index - 1) < value);
}

export function hasDuplicates(values: readonly string[]): boolean {
	return new Set(values).size !== values.length;
}

/** Returns a copy in code unit order of `getKey`, independent of the locale. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
	return [...items].sort(
		(left, right) => Number(getKey(left) > getKey(right)) - Number(getKey(left) < getKey(right)),
	);
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
	return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
		items.slice(index * chunkSize, (index + 1) * chunkSize),
	);
}
