import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	BallotBoxIllustration,
	EmptyState,
	ListRow,
	RowGroup,
	Stack,
	StepNumber,
} from '../../components';

const STEPS = ['ballot', 'voters', 'result'] as const;

export function FirstElection({ onCreate }: { onCreate: () => void }): ReactElement {
	const { t } = useTranslation('console');
	return (
		<Stack gap="sm">
			<EmptyState
				illustration={<BallotBoxIllustration />}
				title={t('empty.title')}
				message={t('empty.message')}
				action={{ icon: 'plus', label: t('newElection'), onPress: onCreate }}
			/>
			<RowGroup>
				{STEPS.map((step, index) => (
					<ListRow
						key={step}
						leading={<StepNumber value={index + 1} />}
						title={t(`empty.steps.${step}.title`)}
						subtitle={t(`empty.steps.${step}.message`)}
					/>
				))}
			</RowGroup>
		</Stack>
	);
}
