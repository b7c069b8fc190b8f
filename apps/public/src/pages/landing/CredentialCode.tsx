import { formatCode, parseCredential } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../components/CopyButton';
import { Notice } from '../../components/Notice';

/** Shows the credential in a link's fragment, which `text` holds unvalidated. */
export function CredentialCode({ text }: { text: string }): ReactElement {
	const { t } = useTranslation('web');
	const credential = parseCredential(text);
	if (credential === null) {
		return <Notice tone="warning" message={t('notFound.message')} />;
	}
	const formattedCode = formatCode(credential);
	return (
		<section className="card stack">
			<div>
				<h2>{t('credential.label')}</h2>
				<p className="hint">{t('credential.hint')}</p>
			</div>
			<p className="credential" translate="no">
				{formattedCode}
			</p>
			<CopyButton label={t('credential.copy')} text={formattedCode} />
		</section>
	);
}
