import { buildQrText } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HashBlock, QrCode } from '../../../components';

export function FingerprintCode({ fingerprint }: { fingerprint: string }): ReactElement {
	const { t } = useTranslation('board');
	return (
		<>
			<QrCode
				size={168}
				value={buildQrText('fingerprint', fingerprint)}
				label={t('fingerprint.qrLabel')}
			/>
			<HashBlock value={fingerprint.toUpperCase()} testID="board-fingerprint" />
		</>
	);
}
