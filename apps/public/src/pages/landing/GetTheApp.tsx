import { faDownload } from '@fortawesome/free-solid-svg-icons';
import { useGetPageSettingsQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/Button';

export function GetTheApp(): ReactElement | null {
	const { t } = useTranslation('web');
	const { data: settings } = useGetPageSettingsQuery();
	if (!settings) {
		return null;
	}
	const stores = [
		{ label: t('app.appStore'), url: settings.appStoreUrl },
		{ label: t('app.playStore'), url: settings.playStoreUrl },
	].flatMap(({ label, url }) => (url ? [{ label, url }] : []));

	return (
		<section className="card stack">
			<div>
				<h2>{t('app.title')}</h2>
				<p className="hint">{t('app.install')}</p>
				{stores.length === 0 && <p className="hint">{t('app.askOrganiser')}</p>}
			</div>
			{stores.length > 0 && (
				<div className="button-row">
					{stores.map(({ label, url }) => (
						<LinkButton key={url} href={url} icon={faDownload} label={label} variant="tinted" />
					))}
				</div>
			)}
		</section>
	);
}
