import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useSurfaceColor } from '../basics/header-surface';
import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';

/** A centred spinner, with `label` beside it if given. */
export function Spinner({ label }: { label?: string }): ReactElement {
	const { t } = useTranslation();
	const color = useSurfaceColor('primary');
	return (
		<Row accessible role="progressbar" aria-label={label ?? t('loading')} style={styles.spinner}>
			<ActivityIndicator aria-hidden size="small" color={color} />
			{label ? (
				<Text variant="supporting" style={styles.label}>
					{label}
				</Text>
			) : null}
		</Row>
	);
}

const styles = StyleSheet.create({
	spinner: { justifyContent: 'center' },
	label: { flexShrink: 1 },
});
