import { type OfferView, useAcceptOfferMutation, useDeclineOfferMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Badge,
	Button,
	Card,
	ErrorBanner,
	Inset,
	Row,
	Stack,
	Text,
	useConfirm,
	useToast,
} from '../../components';
import { useFormat } from '../../hooks';
import { InvoiceCard } from './InvoiceCard';

const STATUS_BADGES = {
	pending: { tone: 'warning', icon: 'clock' },
	accepted: { tone: 'success', icon: 'check' },
	declined: { tone: 'neutral', icon: 'xmark' },
} as const;

function OfferDecision({ offer }: { offer: OfferView }): ReactElement {
	const { t } = useTranslation('billing');
	const { formatAmount } = useFormat();
	const confirm = useConfirm();
	const showToast = useToast();
	const [acceptOffer, acceptance] = useAcceptOfferMutation();
	const [declineOffer, refusal] = useDeclineOfferMutation();

	const confirmDecision = async (decision: 'accept' | 'decline'): Promise<void> => {
		const isConfirmed = await confirm({
			title: t(`${decision}.title`),
			message: t(`${decision}.message`, { amount: formatAmount(offer.amount, offer.currency) }),
			confirmLabel: t(`${decision}.action`),
			destructive: decision === 'decline',
		});
		const sendDecision = decision === 'accept' ? acceptOffer : declineOffer;
		if (isConfirmed && (await sendDecision({ offerId: offer.id })).data) {
			showToast(t(`${decision}.done`));
		}
	};

	return (
		<Stack gap="xs">
			<ErrorBanner error={acceptance.error ?? refusal.error} />
			<Button
				label={t('accept.action')}
				busy={acceptance.isLoading}
				onPress={() => confirmDecision('accept')}
			/>
			<Button
				variant="text"
				label={t('decline.action')}
				busy={refusal.isLoading}
				onPress={() => confirmDecision('decline')}
			/>
		</Stack>
	);
}

export function OfferCard({ offer }: { offer: OfferView }): ReactElement {
	const { t } = useTranslation('billing');
	const { formatAmount, formatDate } = useFormat();
	const isPending = offer.status === 'pending';
	return (
		<Stack>
			<Card tone={isPending ? 'primary' : undefined}>
				<Row spread wrap>
					<Text variant="rowTitle" role="heading">
						{offer.planName}
					</Text>
					<Badge label={t(`status.${offer.status}`)} {...STATUS_BADGES[offer.status]} />
				</Row>
				<Text variant={isPending ? 'display' : 'figure'}>
					{formatAmount(offer.amount, offer.currency)}
				</Text>
				<Inset>
					<Text variant="badge" color="textSecondary">
						{t('terms')}
					</Text>
					<Text variant="supporting" selectable>
						{offer.terms}
					</Text>
				</Inset>
				{offer.decidedAt === null ? (
					<OfferDecision offer={offer} />
				) : (
					<Text variant="supporting" color="textSecondary">
						{t('decidedAt', { date: formatDate(offer.decidedAt, 'date') })}
					</Text>
				)}
			</Card>
			{offer.invoicePdfUrl && <InvoiceCard offer={offer} invoicePdfUrl={offer.invoicePdfUrl} />}
		</Stack>
	);
}
