import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { RadioRow } from '../controls/ChoiceRow';
import { SheetFrame } from '../feedback/Sheet';
import { Divider } from '../layout/Card';
import { PickerField, type PickerFieldProps } from './PickerField';
import { matchesSearch } from './search';
import { SearchField } from './TextField';

const MIN_OPTION_COUNT_FOR_SEARCH = 13;

export interface SelectOption<Value> {
	value: Value;
	label: string;
	description?: string;
	/** Searched, but not displayed. */
	keywords?: string;
}

interface SelectProps<Value> {
	options: readonly SelectOption<Value>[];
	value: Value | null | undefined;
	onChange: (value: Value) => void;
}

interface SelectSheetProps<Value> extends SelectProps<Value> {
	visible: boolean;
	title: string;
	onClose: () => void;
}

/** A sheet for choosing one option, which closes on the choice. Long lists get a search field. */
export function SelectSheet<Value extends string | number>({
	visible,
	title,
	options,
	value,
	onChange,
	onClose,
}: SelectSheetProps<Value>): ReactElement {
	const { t } = useTranslation();
	const [search, setSearch] = useState('');
	const isSearchable = options.length >= MIN_OPTION_COUNT_FOR_SEARCH;
	const matches = options.filter(({ label, description = '', keywords = '' }) =>
		matchesSearch(`${label} ${description} ${keywords}`, search),
	);
	const closeSheet = (): void => {
		setSearch('');
		onClose();
	};
	return (
		<SheetFrame visible={visible} title={title} onClose={closeSheet} isFullHeight={isSearchable}>
			{isSearchable && (
				<View style={styles.search}>
					<SearchField label={t('actions.search')} value={search} onChangeText={setSearch} />
				</View>
			)}
			<FlatList
				data={matches}
				keyExtractor={(option) => String(option.value)}
				initialNumToRender={MIN_OPTION_COUNT_FOR_SEARCH}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.list}
				ItemSeparatorComponent={Divider}
				ListEmptyComponent={
					<Text color="textSecondary" align="center">
						{t('noMatches')}
					</Text>
				}
				renderItem={({ item }) => (
					<RadioRow
						title={item.label}
						subtitle={item.description}
						checked={item.value === value}
						onSelect={() => {
							closeSheet();
							onChange(item.value);
						}}
					/>
				)}
			/>
		</SheetFrame>
	);
}

/** A `PickerField` that opens its own `SelectSheet`. */
export function SelectField<Value extends string | number>({
	options,
	value,
	onChange,
	...field
}: SelectProps<Value> & Omit<PickerFieldProps, 'value' | 'onPress'>): ReactElement {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PickerField
				placeholder={t('form.choose')}
				{...field}
				value={options.find((option) => option.value === value)?.label}
				onPress={() => setIsOpen(true)}
			/>
			<SelectSheet
				visible={isOpen}
				title={field.label}
				options={options}
				value={value}
				onChange={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
	list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
