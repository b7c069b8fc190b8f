import type { Fact } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '../../components';
import { SPACING } from '../../theme';

export function FactRows({ facts }: { facts: Fact[] }): ReactElement {
	return (
		<Stack gap="sm">
			{facts.map(({ label, value }) => (
				<View key={label} accessible style={styles.row}>
					<Text variant="supporting" color="textSecondary" style={styles.text}>
						{label}
					</Text>
					<Text variant="supporting" style={styles.text}>
						{value}
					</Text>
				</View>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: SPACING.lg,
	},
	text: { flexShrink: 1 },
});
