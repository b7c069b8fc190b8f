const files = import.meta.glob<Record<string, string>>('../.state/keychain/*.json', {
	eager: true,
	import: 'default',
	// Without this, Vite skips directories whose name starts with a dot.
	exhaustive: true,
});

const entries = new Map(Object.values(files).flatMap((file) => Object.entries(file)));

/** Returns a keychain entry that dev/seed/board-shares.ts wrote for a seeded board member. */
export function getSeededSecret(name: string): string | null {
	return entries.get(name) ?? null;
}
