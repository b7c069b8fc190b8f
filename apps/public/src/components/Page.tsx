import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from './LanguagePicker';
import { Seal } from './Seal';

interface PageProps {
	title: string;
	/** A line above the title. */
	eyebrow?: string;
	isWide?: boolean;
	/** The first child overlaps the header, so it must be a card. */
	children: ReactNode;
}

export function Page({ title, eyebrow, isWide = false, children }: PageProps): ReactElement {
	const { t } = useTranslation('web');

	useEffect(() => {
		document.title = t('documentTitle', { title });
	}, [t, title]);

	return (
		<div className={isWide ? 'page page-wide' : 'page'}>
			<header className="page-header">
				<div className="page-column">
					<div className="page-toolbar">
						<a className="brand" href="/">
							<Seal symbol="check" />
							Tallyseal
						</a>
						<LanguagePicker />
					</div>
					{eyebrow && <p className="page-eyebrow">{eyebrow}</p>}
					<h1>{title}</h1>
				</div>
			</header>
			<main className="page-column stack">{children}</main>
		</div>
	);
}
