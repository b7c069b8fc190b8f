import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { Inset } from '../layout/Card';
import { Row } from '../layout/Stack';

interface StatTilesProps {
	tiles: readonly { value: string; label: string }[];
	/** Larger figures over capitalised labels, as in a countdown. */
	prominent?: boolean;
}

export function StatTiles({ tiles, prominent }: StatTilesProps): ReactElement {
	return (
		<Row align="stretch">
			{tiles.map(({ value, label }) => (
				<Inset key={label} accessible style={styles.tile}>
					<Text
						variant={prominent ? 'figure' : 'title'}
						align="center"
						numberOfLines={1}
						adjustsFontSizeToFit
						style={styles.value}
					>
						{value}
					</Text>
					<Text
						variant={prominent ? 'badge' : 'caption'}
						color="textSecondary"
						align="center"
						maxFontSizeMultiplier={1.4}
						style={prominent && styles.prominentLabel}
					>
						{label}
					</Text>
				</Inset>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	tile: {
		flex: 1,
		gap: 0,
		paddingHorizontal: SPACING.xs,
		paddingVertical: 10,
		borderRadius: RADII.card,
	},
	value: { fontVariant: ['tabular-nums'] },
	prominentLabel: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
