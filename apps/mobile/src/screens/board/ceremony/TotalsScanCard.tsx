import { buildAppLink } from '@tallyseal/api';
import { parseHash, parseQrText } from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Button,
	Card,
	FormTextField,
	Inset,
	LinkButton,
	ListRow,
	Note,
	Text,
} from '../../../components';
import { useServices } from '../../../services';
import { QrScanner } from '../../verification/QrScanner';

interface TotalsScanCardProps {
	electionId: string;
	onScan: (totalsHash: string) => void;
}

/** Takes the hash of the encrypted totals from a computer that has verified every ballot. */
export function TotalsScanCard({ electionId, onScan }: TotalsScanCardProps): ReactElement {
	const { t } = useTranslation('board');
	const { serverUrl, sharing } = useServices();
	const [isUnrecognisedQr, setIsUnrecognisedQr] = useState(false);
	const [isTyping, setIsTyping] = useState(false);
	const form = useForm({ defaultValues: { hash: '' } });
	const pageUrl = buildAppLink(serverUrl, { kind: 'result', electionId });

	function acceptScannedText(text: string): void {
		const totalsHash = parseQrText('totals', text);
		setIsUnrecognisedQr(totalsHash === null);
		if (totalsHash !== null) {
			onScan(totalsHash);
		}
	}
	const acceptTypedHash = form.handleSubmit(({ hash }) => {
		const totalsHash = parseHash(hash);
		return totalsHash === null
			? form.setError('hash', { message: t('totals.invalid') })
			: onScan(totalsHash);
	});

	return (
		<Card>
			<ListRow icon="qrcode" title={t('totals.title')} subtitle={t('totals.instructions')} />
			<Inset>
				<Text monospace selectable variant="supporting">
					{pageUrl}
				</Text>
			</Inset>
			<LinkButton
				icon="arrow-up-from-bracket"
				label={t('totals.shareLink')}
				onPress={() => sharing.shareText(pageUrl)}
			/>
			<QrScanner
				onScan={acceptScannedText}
				error={isUnrecognisedQr ? t('totals.foreign') : undefined}
			/>
			{isTyping ? (
				<>
					<FormTextField
						control={form.control}
						name="hash"
						label={t('totals.hashLabel')}
						autoCapitalize="none"
						autoComplete="off"
						autoCorrect={false}
					/>
					<Button
						compact
						variant="tonal"
						label={t('totals.useHash')}
						onPress={() => acceptTypedHash()}
					/>
				</>
			) : (
				<LinkButton icon="keyboard" label={t('totals.type')} onPress={() => setIsTyping(true)} />
			)}
			<Note icon="shield-halved">{t('totals.ownComputer')}</Note>
		</Card>
	);
}
