import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveConfirmation } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useScreenPrivacy } from '../../../services';
import { buildContests } from './ballot-form';
import { BallotPages } from './BallotPages';
import { isPermanentlyRefused, isUnconfirmed } from './cast-state';
import { CastFooter } from './CastFooter';
import { buildSelections, type Choices, isBlank } from './choices';
import { useCandidatePhotos } from './use-candidate-photos';
import { useCastBallot } from './use-cast-ballot';

export function BallotScreen({ navigation, route }: ScreenProps<'Ballot'>): ReactElement {
	const { t } = useTranslation('voting');
	const { session } = route.params;
	const { configuration } = session.sealed;
	const contests = useMemo(
		() => buildContests({ ...session, configuration, orderSeed: session.credential }),
		[session, configuration],
	);
	const photoUris = useCandidatePhotos(
		useMemo(() => configuration.offices.flatMap(({ candidates }) => candidates), [configuration]),
	);
	const [choices, setChoices] = useState<Choices>({});
	const { castState, castBallot } = useCastBallot(session);
	useScreenPrivacy();

	const isLocked = castState.status === 'encrypting' || castState.status === 'sending';
	const hasChoices = Object.values(choices).some((choice) => choice && !isBlank(choice));
	const hasUnconfirmedAttempt = isUnconfirmed(castState);
	const isFinished = castState.status === 'cast' || isPermanentlyRefused(castState);
	useLeaveConfirmation((hasChoices || hasUnconfirmedAttempt) && !isFinished, {
		title: t(hasUnconfirmedAttempt ? 'leave.unconfirmedTitle' : 'leave.title'),
		message: t(hasUnconfirmedAttempt ? 'leave.unconfirmedMessage' : 'leave.message'),
		confirmLabel: t('leave.confirm'),
		cancelLabel: t('leave.cancel'),
		destructive: true,
	});

	useEffect(() => {
		if (castState.status === 'cast') {
			const { receipt, isEarlierAttempt } = castState;
			// Dropping every route above the home screen also drops the credential and the choices.
			const homeRoutes = navigation
				.getState()
				.routes.slice(0, 1)
				.map(({ key, name }) => ({ key, name }));
			navigation.reset({
				index: homeRoutes.length,
				routes: [...homeRoutes, { name: 'CastReceipt', params: { receipt, isEarlierAttempt } }],
			});
		}
	}, [castState, navigation]);

	const closeBallot = (): void => navigation.pop();
	return (
		<BallotPages
			electionTitle={configuration.title}
			contests={contests}
			photoUris={photoUris}
			choices={choices}
			onChangeChoice={(officeId, choice) =>
				setChoices((previous) => ({ ...previous, [officeId]: choice }))
			}
			offlineNotice={
				!hasUnconfirmedAttempt &&
				!isLocked && { title: t('offline.title'), message: t('offline.ballot') }
			}
			isLocked={isLocked}
			renderReviewFooter={(isValid) => (
				<CastFooter
					castState={castState}
					isValid={isValid}
					onCast={() => castBallot(buildSelections(contests, choices))}
					onClose={closeBallot}
				/>
			)}
			onClose={closeBallot}
		/>
	);
}
