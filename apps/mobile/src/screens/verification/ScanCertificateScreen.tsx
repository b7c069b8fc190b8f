import { parseVerifyCode } from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormTextField, IconTile, Row, Screen, Stack, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { readCertificateQr, type ScannedCode } from './certificate-qr';
import { QrScanner } from './QrScanner';

export function ScanCertificateScreen({
	navigation,
}: ScreenProps<'ScanCertificate'>): ReactElement {
	const { t } = useTranslation('verification');
	const { serverUrl } = useServices();
	const [scannedCode, setScannedCode] = useState<ScannedCode>();
	const form = useForm({ defaultValues: { verifyCode: '' } });

	const openScannedCode = (text: string): void => {
		const scanned = readCertificateQr(text, serverUrl);
		setScannedCode(scanned);
		if (scanned.kind === 'target') {
			navigation.navigate('Verification', scanned.target);
		}
	};
	const describeScanError = (): string | undefined => {
		switch (scannedCode?.kind) {
			case 'otherServer':
				return t('scan.otherServer', { host: scannedCode.host });
			case 'foreign':
				return t('scan.foreignCode');
			default:
				return undefined;
		}
	};
	const openTypedCode = form.handleSubmit(({ verifyCode }) =>
		navigation.navigate('Verification', { verifyCode }),
	);

	return (
		<Screen
			title={t('scan.title')}
			footer={<Button label={t('code.submit')} onPress={openTypedCode} />}
		>
			<Card>
				<Row gap="lg">
					<IconTile round icon="qrcode" size={48} />
					<Stack fill>
						<Text>{t('scan.introduction')}</Text>
					</Stack>
				</Row>
				<QrScanner onScan={openScannedCode} error={describeScanError()} />
			</Card>
			<Card>
				<FormTextField
					control={form.control}
					name="verifyCode"
					rules={{ validate: (text) => parseVerifyCode(text) !== null || t('code.invalid') }}
					label={t('code.label')}
					hint={t('code.hint')}
					placeholder="XXXXX-XXXXX"
					autoCapitalize="characters"
					autoComplete="off"
					autoCorrect={false}
					onSubmitEditing={() => openTypedCode()}
				/>
			</Card>
		</Screen>
	);
}
