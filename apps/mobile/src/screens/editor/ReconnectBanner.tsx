import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';

/** Shown above Publish when there is no connection to the server. */
export function ReconnectBanner(): ReactElement {
	const { t } = useTranslation(['editor', 'voting']);
	return (
		<Banner
			tone="error"
			icon="plug-circle-xmark"
			title={t('voting:offline.title')}
			message={t('publish.needsConnection')}
		/>
	);
}
