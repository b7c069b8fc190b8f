import { type RegistrantItem, type RemovalReason, useRemoveVoterMutation } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Avatar,
	Button,
	ErrorBanner,
	ListRow,
	RadioRow,
	RowGroup,
	Sheet,
	Text,
	useToast,
} from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { RegistrantDetails } from './RegistrantDetails';

const REMOVAL_REASONS: RemovalReason[] = [
	'not_eligible',
	'duplicate',
	'added_by_mistake',
	'own_request',
];

interface VoterRowProps {
	electionId: string;
	voter: RegistrantItem;
	canRemove: boolean;
}

type VoterSheetProps = VoterRowProps & { onClose: () => void };

function VoterSheet({ electionId, voter, canRemove, onClose }: VoterSheetProps): ReactElement {
	const { t } = useTranslation('registration');
	const navigation = useRootNavigation();
	const showToast = useToast();
	const [removeVoter, removal] = useRemoveVoterMutation();
	const [isRemoving, setIsRemoving] = useState(false);
	const [reason, setReason] = useState<RemovalReason>();

	function openDeliveries(): void {
		onClose();
		navigation.navigate('DeliveryMonitor', { electionId, search: voter.email });
	}

	async function submitRemoval(removalRequest: { reason: RemovalReason }): Promise<void> {
		const { error } = await removeVoter({ electionId, registrantId: voter.id, removalRequest });
		if (error === undefined) {
			onClose();
			showToast(t('removal.done', { name: voter.name }));
		}
	}

	if (!isRemoving) {
		return (
			<Sheet visible title={t('voter.title')} onClose={onClose}>
				<RegistrantDetails registrant={voter} />
				<RowGroup>
					<ListRow icon="envelope" title={t('voter.deliveries')} onPress={openDeliveries} />
					{canRemove && (
						<ListRow
							icon="user-minus"
							iconTone="error"
							title={t('voter.remove')}
							onPress={() => setIsRemoving(true)}
						/>
					)}
				</RowGroup>
			</Sheet>
		);
	}
	return (
		<Sheet
			visible
			title={t('removal.title', { name: voter.name })}
			onClose={onClose}
			footer={
				<>
					<ErrorBanner error={removal.error} />
					<Button
						variant="danger"
						label={t('removal.confirm')}
						disabled={reason === undefined}
						busy={removal.isLoading}
						onPress={() => reason && submitRemoval({ reason })}
					/>
				</>
			}
		>
			<Text color="textSecondary">{t('removal.message')}</Text>
			<RowGroup role="radiogroup" aria-label={t('removal.reason')}>
				{REMOVAL_REASONS.map((value) => (
					<RadioRow
						key={value}
						title={t(`removal.reasons.${value}`)}
						checked={value === reason}
						onSelect={() => setReason(value)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}

export function VoterRow(props: VoterRowProps): ReactElement {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { name, email } = props.voter;
	return (
		<>
			<ListRow
				leading={<Avatar name={name} size={40} />}
				title={name}
				subtitle={email}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && <VoterSheet {...props} onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}
