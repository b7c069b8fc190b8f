import type { ImportColumn } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Row, Stack, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';

interface ColumnRowProps {
	column: ImportColumn;
	disabled: boolean;
	onPress: () => void;
}

/** Unlike in a `ListRow`, the badge wraps before the example has to. */
export function ColumnRow({ column, disabled, onPress }: ColumnRowProps): ReactElement {
	const { t } = useTranslation('directory');
	const { label, example, role } = column;
	return (
		<Touchable disabled={disabled} onPress={onPress}>
			<Row style={styles.row}>
				<Row wrap gap="xs" style={styles.content}>
					<Stack gap="none" style={styles.texts}>
						<Text variant="rowTitle">{label}</Text>
						<Text variant="supporting" color="textSecondary">
							{example}
						</Text>
					</Stack>
					<Badge
						label={t(`columns.${role}`)}
						tone={role === 'custom' || role === 'ignored' ? 'neutral' : 'primary'}
						icon={role === 'ignored' ? 'ban' : undefined}
					/>
				</Row>
				<Icon name="chevron-right" size={13} color="outline" />
			</Row>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: SPACING.md },
	content: { flex: 1 },
	texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
