import { skipToken } from '@reduxjs/toolkit/query';
import { useListCustomColumnsQuery, useListCustomValuesQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chips, ErrorBanner, SelectField, Stack, TextField } from '../../components';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { type FilterDraft, needsValue } from './member-filter';

const STANDARD_FIELDS = ['name', 'email', 'membership_number', 'locale'] as const;
const OPERATORS = ['equals', 'not_equals', 'contains', 'is_empty', 'is_not_empty'] as const;

interface FilterCardProps {
	filter: FilterDraft;
	onChange: (filter: FilterDraft) => void;
}

function ValueField({ filter, onChange }: FilterCardProps): ReactElement {
	const { t } = useTranslation('directory');
	const { field, label } = filter;
	const { currentData: frequentValues = [] } = useListCustomValuesQuery(
		field === 'custom' ? { label } : skipToken,
	);
	const setValue = (value: string): void => onChange({ ...filter, value });
	if (field === 'locale') {
		return (
			<SelectField<string>
				label={t('voters.value')}
				options={LANGUAGE_OPTIONS}
				value={filter.value}
				onChange={setValue}
			/>
		);
	}
	return (
		<>
			<TextField
				label={t('voters.value')}
				autoCapitalize="none"
				autoCorrect={false}
				value={filter.value}
				onChangeText={setValue}
			/>
			{frequentValues.length > 0 && (
				<Chips
					options={frequentValues.map(({ value, memberCount }) => ({
						value,
						label: value,
						count: memberCount,
					}))}
					value={filter.value}
					onChange={setValue}
				/>
			)}
		</>
	);
}

export function FilterCard({ filter, onChange }: FilterCardProps): ReactElement {
	const { t } = useTranslation('directory');
	const { data, error, refetch } = useListCustomColumnsQuery();
	const columns = [
		...(data?.labels ?? []).map((label) => ({ field: 'custom' as const, label })),
		...STANDARD_FIELDS.map((field) => ({ field, label: '' })),
	];
	return (
		<Card>
			<Stack>
				<ErrorBanner error={error} onRetry={refetch} />
				<SelectField
					label={t('voters.column')}
					options={columns.map(({ field, label }, index) => ({
						value: index,
						label: label || t(`columns.${field}`),
					}))}
					value={columns.findIndex(
						({ field, label }) => field === filter.field && label === filter.label,
					)}
					onChange={(index) => onChange({ ...filter, ...columns[index], value: '' })}
				/>
				{filter.field && (
					<SelectField
						label={t('voters.operator')}
						options={OPERATORS.map((value) => ({ value, label: t(`voters.operators.${value}`) }))}
						value={filter.operator}
						onChange={(operator) => onChange({ ...filter, operator })}
					/>
				)}
				{filter.field && needsValue(filter.operator) && (
					<ValueField filter={filter} onChange={onChange} />
				)}
			</Stack>
		</Card>
	);
}
