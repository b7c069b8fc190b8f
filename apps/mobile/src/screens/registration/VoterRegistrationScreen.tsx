import { hasErrorCode, useGetRegistrationFormQuery } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { isBeforeClose } from '../elections/election-state';
import { AwaitingApproval } from './AwaitingApproval';
import { RegistrationFormPage } from './RegistrationFormPage';

export function VoterRegistrationScreen({
	navigation,
	route,
}: ScreenProps<'VoterRegistration'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('registration');
	const query = useGetRegistrationFormQuery({ electionId });
	const [registeredEmail, setRegisteredEmail] = useState<string>();
	const election = query.currentData;

	if (election === undefined) {
		return (
			<Screen title={t('register.title')}>
				{hasErrorCode(query.error, 'not_found') ? (
					<EmptyState
						icon="link"
						title={t('register.notFound.title')}
						message={t('register.notFound.message')}
					/>
				) : (
					<QueryState query={query}>{() => null}</QueryState>
				)}
			</Screen>
		);
	}
	if (registeredEmail !== undefined) {
		return <AwaitingApproval election={election} email={registeredEmail} />;
	}
	const isInPeriod = isBeforeClose(election.state);
	if (isInPeriod && election.allowSelfRegistration) {
		return (
			<RegistrationFormPage
				electionId={electionId}
				election={election}
				onRegistered={setRegisteredEmail}
			/>
		);
	}
	const endReason = election.state === 'cancelled' ? 'cancelled' : 'closed';
	const reason = isInPeriod ? 'off' : endReason;
	const enterCodeAction = {
		label: t('enterCode'),
		onPress: () => navigation.navigate('CredentialEntry'),
	};
	return (
		<Screen
			title={t('register.title')}
			heading={election.title}
			description={election.organisationName}
		>
			<EmptyState
				icon="lock"
				title={t(`register.${reason}.title`)}
				message={t(`register.${reason}.message`)}
				action={isInPeriod ? enterCodeAction : undefined}
			/>
		</Screen>
	);
}
