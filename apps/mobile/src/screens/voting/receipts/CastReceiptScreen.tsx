import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Banner,
	Button,
	Card,
	Hero,
	Screen,
	SealMark,
	Timeline,
	useAnnouncement,
} from '../../../components';
import { useFormat } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { ReceiptCard } from './ReceiptCard';

export function CastReceiptScreen({ navigation, route }: ScreenProps<'CastReceipt'>): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	const { formatZonedTime } = useFormat();
	const { receipt, isEarlierAttempt } = route.params;
	useAnnouncement(t('confirmation.title'));
	return (
		<Screen
			leading="none"
			hero={
				<Hero
					mark={<SealMark halo tone="success" size={120} />}
					title={t('confirmation.title')}
					message={t('confirmation.thanks', { election: receipt.electionTitle })}
				/>
			}
			offlineNotice={false}
			footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
		>
			{isEarlierAttempt && (
				<Banner
					tone="warning"
					title={t('confirmation.earlierTitle')}
					message={t('confirmation.earlierMessage')}
				/>
			)}
			<ReceiptCard receipt={receipt} />
			<Card>
				<Timeline
					steps={[
						{
							status: 'done',
							title: t('confirmation.received'),
							subtitle: t('confirmation.receivedHint'),
						},
						{
							status: 'current',
							title: t('confirmation.closes'),
							subtitle: formatZonedTime(receipt.closesAt, receipt.timeZone),
						},
						{
							status: 'upcoming',
							title: t('confirmation.check'),
							subtitle: t('confirmation.checkHint'),
						},
					]}
				/>
			</Card>
		</Screen>
	);
}
