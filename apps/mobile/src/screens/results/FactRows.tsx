import type { Fact } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../components';
import { SPACING } from '../../theme';

export function FactRows({ facts }: { facts: Fact[] }): ReactElement {
	return (
		<Stack gap="sm">
			{facts.map(({ label, value }) => (
				<Row key={label} accessible spread wrap gap="none" style={styles.row}>
					<Text variant="supporting" color="textSecondary" style={styles.text}>
						{label}
					</Text>
					<Text variant="supporting" style={styles.text}>
						{value}
					</Text>
				</Row>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({
	row: { columnGap: SPACING.lg },
	text: { flexShrink: 1 },
});
