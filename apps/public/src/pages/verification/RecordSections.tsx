import { buildQrText } from '@tallyseal/protocol';
import type { RecordSummary, RecountedRecord } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HashText } from '../../components/HashText';
import { QrCode } from '../../components/QrCode';
import { DetailsCards } from './DetailsCards';
import { OfficeCard } from './OfficeCard';
import { ReceiptLookup } from './ReceiptLookup';

function EncryptedTotalsCard({ hash }: { hash: string }): ReactElement {
	const { t } = useTranslation('verification');
	return (
		<section className="card qr-card">
			<div className="stack">
				<div>
					<h2>{t('encryptedTotals.title')}</h2>
					<p className="hint">{t('encryptedTotals.message')}</p>
				</div>
				<dl className="inset">
					<dt className="hint">{t('encryptedTotals.label')}</dt>
					<dd data-testid="encrypted-totals-hash">
						<HashText value={hash} />
					</dd>
				</dl>
			</div>
			<QrCode text={buildQrText('totals', hash)} label={t('encryptedTotals.label')} />
		</section>
	);
}

interface RecordSectionsProps {
	record: RecountedRecord;
	summary: RecordSummary;
	/** Whether every ballot's proofs have been checked too. */
	isComplete: boolean;
}

export function RecordSections({ record, summary, isComplete }: RecordSectionsProps): ReactElement {
	const { t } = useTranslation('verification');
	const { state, closing } = record.header;
	return (
		<>
			{/* A board member's phone takes this hash as proof that every ballot is valid. */}
			{state === 'closed' && closing && isComplete && (
				<EncryptedTotalsCard hash={closing.encryptedTotalsHash} />
			)}
			{record.tally ? (
				<section className="stack">
					<div className="heading-row section-heading">
						<h2>{t('totals.title')}</h2>
						<p className="hint">{summary.turnoutText}</p>
					</div>
					<div className="offices">
						{summary.offices.map((office) => (
							<OfficeCard key={office.officeId} office={office} />
						))}
					</div>
				</section>
			) : (
				closing && <p className="card">{summary.turnoutText}</p>
			)}
			{closing && <ReceiptLookup record={record} />}
			<DetailsCards details={summary.details} />
		</>
	);
}
