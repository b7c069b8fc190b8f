import type { ElectionDetails } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inset, Section, Stack, Text } from '../../components';

export function DetailsCards({ details }: { details: ElectionDetails }): ReactElement {
	const { t } = useTranslation('results');
	const { facts, boardFingerprint, amendments } = details;
	return (
		<>
			{amendments.length > 0 && (
				<Section title={t('amendments.title')}>
					<Card>
						{amendments.map(({ title, description }, index) => (
							<Stack key={index} accessible gap="none">
								<Text>{title}</Text>
								<Text variant="supporting" color="textSecondary">
									{description}
								</Text>
							</Stack>
						))}
					</Card>
				</Section>
			)}
			<Section title={t('details.title')}>
				<Card>
					{facts.map(({ label, value }) => (
						<Stack key={label} accessible gap="none">
							<Text variant="supporting" color="textSecondary">
								{label}
							</Text>
							<Text>{value}</Text>
						</Stack>
					))}
					{boardFingerprint && (
						<Inset accessible>
							<Text variant="supporting" color="textSecondary">
								{t('details.fingerprint')}
							</Text>
							<Text monospace selectable variant="supporting">
								{boardFingerprint}
							</Text>
						</Inset>
					)}
				</Card>
			</Section>
		</>
	);
}
