import { splitIntoGroups } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { Inset } from '../layout/Card';
import { Row } from '../layout/Stack';

const GROUPS_PER_LINE = 4;

interface HashTextProps {
	value: string;
	/** Shows only this many groups of four, then an ellipsis. */
	groupCount?: number;
	color?: ColorName;
}

function HashText({ value, groupCount, color }: HashTextProps): ReactElement {
	const groups = splitIntoGroups(value);
	const isTruncated = groupCount !== undefined && groups.length > groupCount;
	return (
		<Text monospace variant="supporting" color={color} style={styles.hash}>
			{`${groups.slice(0, groupCount).join(' ')}${isTruncated ? '…' : ''}`}
		</Text>
	);
}

/** A label with the start of a hash at the end of its line. */
export function HashRow({
	label,
	groupCount = 3,
	...hash
}: HashTextProps & { label: string }): ReactElement {
	return (
		<Row accessible spread wrap gap="xs">
			<Text variant="supporting" color="textSecondary">
				{label}
			</Text>
			<HashText {...hash} groupCount={groupCount} />
		</Row>
	);
}

/** A whole hash on an inset, four groups to a line. */
export function HashBlock({ value, testID }: { value: string; testID?: string }): ReactElement {
	const groups = splitIntoGroups(value);
	const lines = Array.from({ length: Math.ceil(groups.length / GROUPS_PER_LINE) }, (_, index) =>
		groups.slice(index * GROUPS_PER_LINE, (index + 1) * GROUPS_PER_LINE).join('  '),
	);
	return (
		<Inset testID={testID} style={styles.block}>
			<Text monospace selectable maxFontSizeMultiplier={1.2} style={styles.blockText}>
				{lines.join('\n')}
			</Text>
		</Inset>
	);
}

/** A code to read out or retype, with one tile for each group of four. */
export function CodeTiles({ value }: { value: string }): ReactElement {
	return (
		<Row accessible wrap gap="xs">
			{splitIntoGroups(value).map((group, index) => (
				<Inset key={index} style={styles.tile}>
					<Text monospace variant="rowTitle" align="center">
						{group}
					</Text>
				</Inset>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	hash: { flexShrink: 1, fontSize: 13 },
	block: { alignItems: 'center', paddingHorizontal: SPACING.xs },
	blockText: { lineHeight: 26 },
	tile: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
