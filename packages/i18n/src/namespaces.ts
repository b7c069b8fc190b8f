import type { en } from './locales/en';

type Intersect<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
	value: infer Result,
) => void
	? Result
	: never;
type FeatureStrings = (typeof en)[keyof typeof en];
type MergedSection<Key extends string> = Intersect<
	Extract<FeatureStrings, Record<Key, object>>[Key]
>;

/** The feature namespaces, plus two that collect the sections of the same name from all features. */
export type Namespaces = typeof en & {
	errors: MergedSection<'errors'>;
	auditActions: MergedSection<'auditActions'>;
};

type StringTree = { [key: string]: string | StringTree };

function mergeTrees(trees: StringTree[]): StringTree {
	const merged: StringTree = {};
	for (const [key, value] of trees.flatMap((tree) => Object.entries(tree))) {
		const existing = merged[key];
		merged[key] =
			typeof existing === 'object' && typeof value === 'object'
				? mergeTrees([existing, value])
				: value;
	}
	return merged;
}

/** Adds the `errors` and `auditActions` namespaces to the `features` of one language. */
export function buildNamespaces(features: Record<string, object>): Record<string, object> {
	const mergeSection = (key: string): StringTree =>
		mergeTrees(
			Object.values(features).map((strings) => (strings as Record<string, StringTree>)[key] ?? {}),
		);
	return {
		...features,
		errors: mergeSection('errors'),
		auditActions: mergeSection('auditActions'),
	};
}
