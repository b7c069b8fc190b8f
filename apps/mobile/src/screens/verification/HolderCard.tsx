import type { Configuration } from '@tallyseal/protocol';
import type { CertificateHolder } from '@tallyseal/verification';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Divider, Row, Stack, Text } from '../../components';
import { OutcomeBadge } from '../results/OutcomeBadge';
import { useOptionPhotos } from '../results/use-option-photos';

interface HolderCardProps {
	holder: CertificateHolder;
	configuration: Configuration;
}

/** The photo identifies the holder, so it is shown only if it has its sealed hash. */
export function HolderCard({ holder, configuration }: HolderCardProps): ReactElement {
	const { t } = useTranslation('results');
	const photoUris = useOptionPhotos(useMemo(() => [holder], [holder]));
	return (
		<Card testID="certificate-holder">
			<Row accessible gap="md">
				<Avatar name={holder.name} photoUri={photoUris[holder.optionId]} size={56} />
				<Stack fill gap="xs">
					<Row spread wrap gap="xs">
						<Text variant="rowTitle" style={styles.name}>
							{holder.name}
						</Text>
						{holder.badge && <OutcomeBadge {...holder.badge} />}
					</Row>
					<Text variant="supporting" color="textSecondary">
						{`${holder.officeTitle} · ${t('office.votes', { count: holder.votes })}`}
					</Text>
				</Stack>
			</Row>
			<Divider />
			{/* The header may truncate these, and the reader must see who issued the certificate. */}
			<Stack accessible gap="none">
				<Text variant="label">{configuration.organisationName}</Text>
				<Text variant="supporting" color="textSecondary">
					{configuration.title}
				</Text>
			</Stack>
		</Card>
	);
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
