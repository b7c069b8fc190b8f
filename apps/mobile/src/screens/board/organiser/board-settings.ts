export const MIN_THRESHOLD = 2;
export const MAX_BOARD_SIZE = 9;

/** A majority, which from three members on lets the board lose a share. */
export function proposeThreshold(memberCount: number): number {
	return Math.max(MIN_THRESHOLD, Math.floor(memberCount / 2) + 1);
}
