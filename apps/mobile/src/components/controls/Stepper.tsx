import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '../basics/Text';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { IconButton } from './IconButton';

interface StepperProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'error'> {
	value: number;
	min: number;
	max: number;
	onChange: (value: number) => void;
}

/** A row that changes a small integer by one. */
export function Stepper({ value, min, max, onChange, ...row }: StepperProps): ReactElement {
	const { t } = useTranslation();
	const changeValue = (newValue: number): void => {
		onChange(newValue);
		AccessibilityInfo.announceForAccessibility(String(newValue));
	};
	return (
		<ListRow
			{...row}
			trailing={
				<View style={styles.controls}>
					<IconButton
						filled
						icon="minus"
						color="primary"
						label={t('stepper.decrease', { name: row.title })}
						disabled={value <= min}
						onPress={() => changeValue(value - 1)}
					/>
					<Text variant="rowTitle" align="center" style={styles.value}>
						{value}
					</Text>
					<IconButton
						filled
						icon="plus"
						color="primary"
						label={t('stepper.increase', { name: row.title })}
						disabled={value >= max}
						onPress={() => changeValue(value + 1)}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	controls: { flexDirection: 'row', alignItems: 'center' },
	value: { minWidth: 36 },
});
