import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppSelector } from '../../store';
import { selectReceipts } from '../../store/receipts-slice';

/** Buttons for the routes that need no account. */
export function VoterActions({ isPrimary = false }: { isPrimary?: boolean }): ReactElement {
	const { t } = useTranslation('account');
	const navigation = useRootNavigation();
	const hasReceipts = useAppSelector(selectReceipts).length > 0;
	return (
		<>
			<Button
				variant={isPrimary ? 'primary' : 'outline'}
				icon="check-to-slot"
				label={t('welcome.credentials')}
				onPress={() => navigation.navigate('CredentialEntry')}
			/>
			<Button
				variant="outline"
				icon="qrcode"
				label={t('welcome.scanCertificate')}
				onPress={() => navigation.navigate('ScanCertificate')}
			/>
			{hasReceipts && (
				<Button
					variant="text"
					icon="receipt"
					label={t('welcome.receipts')}
					onPress={() => navigation.navigate('Receipts')}
				/>
			)}
		</>
	);
}
