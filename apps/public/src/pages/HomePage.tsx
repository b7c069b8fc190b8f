import { faAward } from '@fortawesome/free-solid-svg-icons';
import { buildAppLink } from '@tallyseal/api';
import { parseVerifyCode } from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Form } from '../components/Form';
import { Introduction } from '../components/Introduction';
import { Page } from '../components/Page';
import { TextField } from '../components/TextField';
import { SERVER_URL } from '../store';

export function HomePage(): ReactElement {
	const { t } = useTranslation(['web', 'verification']);
	const [text, setText] = useState('');
	const [isInvalid, setIsInvalid] = useState(false);

	function openCertificate(): void {
		const verifyCode = parseVerifyCode(text);
		setIsInvalid(verifyCode === null);
		if (verifyCode !== null) {
			location.assign(buildAppLink(SERVER_URL, { kind: 'certificate', verifyCode }));
		}
	}

	return (
		<Page title={t('home.title')} eyebrow={t('home.eyebrow')}>
			<Form className="card stack-loose" onSubmit={openCertificate}>
				<Introduction icon={faAward} message={t('home.message')} />
				<TextField
					className="monospace"
					label={t('verification:code.label')}
					hint={t('verification:code.hint')}
					error={isInvalid ? t('verification:code.invalid') : undefined}
					autoCapitalize="characters"
					value={text}
					onChange={(value) => {
						setText(value);
						setIsInvalid(false);
					}}
				/>
				<Button type="submit" label={t('verification:code.submit')} />
			</Form>
		</Page>
	);
}
