import { faCheck, type IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { type AppLink, hasErrorCode } from '@tallyseal/api';
import { getErrorMessage } from '@tallyseal/i18n';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { Introduction } from '../../components/Introduction';
import { RequestErrorNotice } from '../../components/Notice';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { TextField } from '../../components/TextField';
import { NotFoundPage } from '../NotFoundPage';

interface ConfirmationPageProps {
	link: Extract<AppLink, { token: string }>;
	icon: IconDefinition;
	passwordField?: { label: string; hint?: string; autoComplete: string };
	mutation: { isLoading: boolean; isSuccess: boolean; error?: unknown };
	onConfirm: (password: string) => unknown;
}

function findPasswordError(error: unknown): unknown {
	if (hasErrorCode(error, 'wrong_password')) {
		return error;
	}
	return hasErrorCode(error, 'invalid_input')
		? (error.params.fields as Record<string, unknown>).password
		: undefined;
}

/** The page of a mailed token. It sends the token only on a click, since mail scanners open links. */
export function ConfirmationPage({
	link,
	icon,
	passwordField,
	mutation: { isLoading, isSuccess, error },
	onConfirm,
}: ConfirmationPageProps): ReactElement {
	const { t, i18n } = useTranslation('web');
	const [password, setPassword] = useState('');
	const passwordError = findPasswordError(error);
	const { kind, token } = link;
	if (token === '') {
		return <NotFoundPage />;
	}

	return (
		<Page title={t(`confirm.${kind}.title`)}>
			<section className="card" aria-live="polite">
				{isSuccess ? (
					<Introduction
						icon={faCheck}
						tone="success"
						title={t(`confirm.${kind}.doneTitle`)}
						message={t(`confirm.${kind}.doneMessage`)}
					/>
				) : (
					<Form className="stack-loose" onSubmit={() => onConfirm(password)}>
						<Introduction icon={icon} message={t(`confirm.${kind}.message`)} />
						{passwordField && (
							<TextField
								{...passwordField}
								type="password"
								value={password}
								error={passwordError ? getErrorMessage(i18n, passwordError) : undefined}
								onChange={setPassword}
							/>
						)}
						{Boolean(error) && !passwordError && <RequestErrorNotice error={error} />}
						<Button type="submit" label={t(`confirm.${kind}.action`)} isBusy={isLoading} />
					</Form>
				)}
			</section>
			{!isSuccess && <OpenInApp link={link} variant="outline" />}
		</Page>
	);
}
