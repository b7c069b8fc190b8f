import { faMobileScreenButton } from '@fortawesome/free-solid-svg-icons';
import { type AppLink, buildAppLink, useGetPageSettingsQuery } from '@tallyseal/api';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from './Button';
import { RequestErrorNotice } from './Notice';
import { Skeleton } from './Skeleton';

interface OpenInAppProps extends Pick<ComponentProps<typeof LinkButton>, 'variant'> {
	link: AppLink;
}

export function OpenInApp({ link, variant }: OpenInAppProps): ReactElement {
	const { t } = useTranslation('web');
	const { data: settings, error, refetch } = useGetPageSettingsQuery();
	if (!settings) {
		return error ? <RequestErrorNotice error={error} onRetry={refetch} /> : <Skeleton />;
	}
	return (
		<LinkButton
			href={buildAppLink(settings.appLinkUrl, link)}
			icon={faMobileScreenButton}
			label={t('app.open')}
			variant={variant}
		/>
	);
}
