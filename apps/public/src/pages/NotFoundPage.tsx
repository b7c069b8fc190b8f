import { faLinkSlash } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../components/Button';
import { Introduction } from '../components/Introduction';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactElement {
	const { t } = useTranslation('web');
	return (
		<Page title={t('notFound.title')}>
			<section className="card stack-loose">
				<Introduction icon={faLinkSlash} tone="neutral" message={t('notFound.message')} />
				<LinkButton href="/" variant="outline" label={t('notFound.action')} />
			</section>
		</Page>
	);
}
