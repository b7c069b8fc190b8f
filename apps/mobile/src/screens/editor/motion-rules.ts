import type { Motion } from '@tallyseal/api';

export type MotionRule = Omit<Motion, 'text'>;

export const RULE_PRESETS = {
	simple: { numerator: 1, denominator: 2, comparison: 'more_than', base: 'yes_and_no' },
	twoThirds: { numerator: 2, denominator: 3, comparison: 'at_least', base: 'yes_and_no' },
} satisfies Record<string, MotionRule>;

export type RulePresetName = keyof typeof RULE_PRESETS;

export const RULE_PRESET_NAMES = Object.keys(RULE_PRESETS) as RulePresetName[];

export function findRulePreset(rule: MotionRule): RulePresetName | undefined {
	return RULE_PRESET_NAMES.find((name) =>
		Object.entries(RULE_PRESETS[name]).every(
			([key, value]) => rule[key as keyof MotionRule] === value,
		),
	);
}
