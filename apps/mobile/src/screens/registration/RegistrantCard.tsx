import {
	type RegistrantItem,
	useApproveRegistrantMutation,
	useRejectRegistrantMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, useConfirm, useOutcomeToast } from '../../components';
import { RegistrantDetails } from './RegistrantDetails';

interface RegistrantCardProps {
	electionId: string;
	registrant: RegistrantItem;
	canDecide: boolean;
}

export function RegistrantCard({
	electionId,
	registrant,
	canDecide,
}: RegistrantCardProps): ReactElement {
	const { t } = useTranslation('registration');
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [approve, approval] = useApproveRegistrantMutation();
	const [reject, rejection] = useRejectRegistrantMutation();
	const { id: registrantId, name } = registrant;

	// Cards move up as others leave the list, so a second tap could land on someone else.
	async function confirmDecision(decision: 'approve' | 'reject'): Promise<void> {
		const isConfirmed = await confirm({
			title: t(`review.${decision}.title`, { name }),
			message: t(`review.${decision}.message`),
			confirmLabel: t(`review.${decision}.confirm`),
			destructive: decision === 'reject',
		});
		if (isConfirmed) {
			const sendDecision = decision === 'approve' ? approve : reject;
			await showOutcome(sendDecision({ electionId, registrantId }).unwrap(), () =>
				t(`review.${decision}.done`, { name }),
			);
		}
	}

	return (
		<Card>
			<RegistrantDetails registrant={registrant} />
			{canDecide && (
				<ButtonRow>
					{registrant.status === 'pending' && (
						<Button
							compact
							variant="neutral"
							icon="xmark"
							label={t('review.reject.button')}
							aria-label={t('review.reject.label', { name })}
							busy={rejection.isLoading}
							disabled={approval.isLoading}
							onPress={() => confirmDecision('reject')}
						/>
					)}
					<Button
						compact
						variant="tonal"
						icon="check"
						label={t('review.approve.button')}
						aria-label={t('review.approve.label', { name })}
						busy={approval.isLoading}
						disabled={rejection.isLoading}
						onPress={() => confirmDecision('approve')}
					/>
				</ButtonRow>
			)}
		</Card>
	);
}
