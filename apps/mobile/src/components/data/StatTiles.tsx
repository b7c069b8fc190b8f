import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { useScaledWidth } from '../basics/use-scaled-width';
import { Inset } from '../layout/Card';
import { Stack } from '../layout/Stack';

/** Below this scaled width the tiles stack, because their labels would break inside words. */
const MIN_WIDTH_FOR_ROW = 290;

interface StatTilesProps {
	tiles: readonly { value: string; label: string }[];
	/** Larger figures over capitalised labels, as in a countdown. */
	prominent?: boolean;
}

export function StatTiles({ tiles, prominent }: StatTilesProps): ReactElement {
	const isStacked = useScaledWidth() < MIN_WIDTH_FOR_ROW;
	return (
		<Stack gap="sm" style={!isStacked && styles.row}>
			{tiles.map(({ value, label }) => (
				<Inset
					key={label}
					accessible
					style={[styles.tile, isStacked ? styles.stackedTile : styles.rowTile]}
				>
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
						style={[styles.label, prominent && styles.prominentLabel]}
					>
						{label}
					</Text>
				</Inset>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row' },
	tile: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: 10, borderRadius: RADII.card },
	rowTile: { flex: 1 },
	stackedTile: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
	},
	label: { flexShrink: 1 },
	value: { fontVariant: ['tabular-nums'] },
	prominentLabel: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
