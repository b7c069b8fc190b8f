import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RadioRow, Row, RowGroup, Section, SelectField, Stack, Text } from '../../components';
import { CountField } from './CountField';
import { describeRule } from './describe-draft';
import { DRAFT_LIMITS } from './draft-document';
import { findRulePreset, type MotionRule, RULE_PRESET_NAMES, RULE_PRESETS } from './motion-rules';

const COMPARISONS = ['more_than', 'at_least'] as const;
const BASES = ['yes_and_no', 'ballots_cast', 'roll'] as const;

interface MotionRuleSectionProps {
	rule: MotionRule;
	error?: string;
	onChange: (changes: Partial<MotionRule>) => void;
}

export function MotionRuleSection({ rule, error, onChange }: MotionRuleSectionProps): ReactElement {
	const { t } = useTranslation('editor');
	// Keeps the custom fields open while their values pass through those of a preset.
	const [prefersCustom, setPrefersCustom] = useState(() => findRulePreset(rule) === undefined);
	const presetName = prefersCustom ? undefined : findRulePreset(rule);
	return (
		<Section title={t('rule.title')}>
			<RowGroup role="radiogroup" aria-label={t('rule.title')}>
				{RULE_PRESET_NAMES.map((name) => (
					<RadioRow
						key={name}
						title={t(`rule.presets.${name}`)}
						subtitle={describeRule(t, RULE_PRESETS[name])}
						checked={name === presetName}
						onSelect={() => {
							setPrefersCustom(false);
							onChange(RULE_PRESETS[name]);
						}}
					/>
				))}
				<RadioRow
					title={t('rule.presets.custom')}
					subtitle={!presetName && describeRule(t, rule)}
					checked={!presetName}
					onSelect={() => setPrefersCustom(true)}
				/>
			</RowGroup>
			{!presetName && (
				<Card>
					<Stack>
						<SelectField
							label={t('rule.comparison')}
							options={COMPARISONS.map((value) => ({
								value,
								label: t(`rule.comparisons.${value}`),
							}))}
							value={rule.comparison}
							onChange={(comparison) => onChange({ comparison })}
						/>
						<Row align="flex-end">
							{(['numerator', 'denominator'] as const).map((term) => (
								<Stack fill key={term}>
									<CountField
										label={t(`rule.${term}`)}
										value={rule[term]}
										max={DRAFT_LIMITS.ruleTerm}
										onChange={(value) => onChange({ [term]: value })}
									/>
								</Stack>
							))}
						</Row>
						{error && (
							<Text variant="label" color="error">
								{error}
							</Text>
						)}
						<SelectField
							label={t('rule.base')}
							options={BASES.map((value) => ({
								value,
								label: t(`rule.bases.${value}`),
								description: t(`rule.baseHints.${value}`),
							}))}
							hint={t(`rule.baseHints.${rule.base}`)}
							value={rule.base}
							onChange={(base) => onChange({ base })}
						/>
					</Stack>
				</Card>
			)}
		</Section>
	);
}
