import { SEAL_NAMES } from '@tallyseal/verification';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HashBlock, HashRow, LinkButton, Row, SealMark, Stack, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { SealedResult } from './stored-result';

export function SealsCard({ result }: { result: SealedResult }): ReactElement {
	const { t } = useTranslation(['results', 'verification']);
	const { formatDate } = useFormat();
	const [isExpanded, setIsExpanded] = useState(false);
	const { certifiedAt, configuration, seals, isQuorumMissed } = result;
	return (
		<Card>
			<Row>
				<SealMark size={24} />
				<Stack fill>
					<Text role="heading" variant="rowTitle">
						{certifiedAt && !isQuorumMissed
							? t('certified', { date: formatDate(certifiedAt, 'date', configuration.timeZone) })
							: t('sealed')}
					</Text>
				</Stack>
			</Row>
			<Stack gap="sm">
				{SEAL_NAMES.map((name) => {
					const label = t(`verification:seals.${name}.title`);
					return isExpanded ? (
						<Stack key={name} gap="xs">
							<Text variant="supporting" color="textSecondary">
								{label}
							</Text>
							<HashBlock value={seals[name]} />
						</Stack>
					) : (
						<HashRow key={name} label={label} value={seals[name]} />
					);
				})}
			</Stack>
			<LinkButton
				label={t(isExpanded ? 'seals.collapse' : 'seals.expand')}
				trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
		</Card>
	);
}
