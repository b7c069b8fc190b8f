import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';

/** For a mailed link that starts a session, opened while another may be running. */
export function SignedInWarning(): ReactElement | null {
	const { t } = useTranslation('account');
	const account = useAppSelector(selectAccount);
	return (
		account && <Banner tone="warning" message={t('link.signedIn', { email: account.email })} />
	);
}
