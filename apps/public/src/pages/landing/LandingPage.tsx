import {
	faCheckToSlot,
	faEnvelopeOpenText,
	faKey,
	faUserPen,
} from '@fortawesome/free-solid-svg-icons';
import { type AppLink, buildAppLink } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Introduction } from '../../components/Introduction';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { QrCode } from '../../components/QrCode';
import { SERVER_URL } from '../../store';
import { CredentialCode } from './CredentialCode';
import { GetTheApp } from './GetTheApp';

const ICONS = {
	credential: faCheckToSlot,
	registration: faUserPen,
	invitation: faEnvelopeOpenText,
	board: faKey,
};

interface LandingPageProps {
	link: Extract<AppLink, { kind: keyof typeof ICONS }>;
}

/** The page of a link whose task only the app can do. */
export function LandingPage({ link }: LandingPageProps): ReactElement {
	const { t } = useTranslation('web');
	return (
		<Page title={t(`landing.${link.kind}.title`)}>
			<section className="card stack-loose">
				<Introduction icon={ICONS[link.kind]} message={t(`landing.${link.kind}.message`)} />
				<OpenInApp link={link} />
			</section>
			{link.kind === 'credential' && link.code && <CredentialCode text={link.code} />}
			<GetTheApp />
			<section className="card qr-card computer-only">
				<div>
					<h2>{t('app.scanTitle')}</h2>
					<p className="hint">{t('app.scanMessage')}</p>
				</div>
				<QrCode text={buildAppLink(SERVER_URL, link)} label={t('app.qrLabel')} />
			</section>
		</Page>
	);
}
