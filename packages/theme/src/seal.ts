export type SealSymbol = 'check' | 'cross' | 'lock';

/** An SVG path. It is stroked with round caps and joins if it has a `strokeWidth`, else filled. */
export interface SealPath {
	d: string;
	strokeWidth?: number;
}

export const SEAL_VIEW_BOX = '0 0 64 64';

/** The filled rosette that every seal symbol is drawn on. */
export const SEAL_ROSETTE_PATH =
	'M38.28 4.51A7.66 7.66 0 0 1 49.58 9.95A7.66 7.66 0 0 1 57.41 19.76A7.66 7.66 0 0 1 60.20 32.00A7.66 7.66 0 0 1 57.41 44.24A7.66 7.66 0 0 1 49.58 54.05A7.66 7.66 0 0 1 38.28 59.49A7.66 7.66 0 0 1 25.72 59.49A7.66 7.66 0 0 1 14.42 54.05A7.66 7.66 0 0 1 6.59 44.24A7.66 7.66 0 0 1 3.80 32.00A7.66 7.66 0 0 1 6.59 19.76A7.66 7.66 0 0 1 14.42 9.95A7.66 7.66 0 0 1 25.72 4.51A7.66 7.66 0 0 1 38.28 4.51Z';

const CLOSED_RING: SealPath = { d: 'M12 32a20 20 0 1 0 40 0a20 20 0 1 0-40 0', strokeWidth: 2.2 };

/** `check` on the rosette is the logo. */
export const SEAL_SYMBOL_PATHS: Record<SealSymbol, SealPath[]> = {
	check: [
		{ d: 'M51.2 26.5A20 20 0 1 1 40.8 14', strokeWidth: 2.2 },
		{ d: 'M22.5 31.5l7.5 7.5L47.5 19.5', strokeWidth: 5.4 },
	],
	cross: [CLOSED_RING, { d: 'M24.5 24.5l15 15m0-15l-15 15', strokeWidth: 5.4 }],
	lock: [
		CLOSED_RING,
		{ d: 'M27 29v-3.5a5 5 0 0 1 10 0V29', strokeWidth: 3 },
		{ d: 'M25 28.5h14a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3H25a3 3 0 0 1-3-3v-9a3 3 0 0 1 3-3z' },
	],
};
