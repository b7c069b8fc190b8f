import type { RegistrationForm } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Button,
	Card,
	Hero,
	Note,
	Screen,
	SealMark,
	Timeline,
	type TimelineStep,
	useAnnouncement,
} from '../../components';
import { useFormat } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';

interface AwaitingApprovalProps {
	election: RegistrationForm;
	email: string;
}

export function AwaitingApproval({ election, email }: AwaitingApprovalProps): ReactElement {
	const { t } = useTranslation(['registration', 'common']);
	const navigation = useRootNavigation();
	const { formatZonedTime } = useFormat();
	useAnnouncement(t('awaiting.title'));

	const votingPeriod =
		election.state === 'open'
			? t('awaiting.voteBy', { time: formatZonedTime(election.closesAt, election.timeZone) })
			: t('awaiting.voteFrom', { time: formatZonedTime(election.opensAt, election.timeZone) });
	const steps: TimelineStep[] = [
		{ status: 'done', title: t('awaiting.registered'), subtitle: election.title },
		{ status: 'current', title: t('awaiting.review'), subtitle: election.organisationName },
		{ status: 'upcoming', title: t('awaiting.code'), subtitle: email },
		{ status: 'upcoming', title: t('awaiting.vote'), subtitle: votingPeriod },
	];

	return (
		<Screen
			leading="close"
			hero={
				<Hero mark={<SealMark />} title={t('awaiting.title')} message={t('awaiting.message')} />
			}
			footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
		>
			<Card>
				<Timeline steps={steps} />
			</Card>
			<Note icon="envelope">{t('checkSpam')}</Note>
		</Screen>
	);
}
