import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppSelector } from '../../store';
import { selectRole } from '../../store/session-slice';

const SCREENS_BY_REASON = {
	alreadyConfirmed: { icon: 'circle-check', tone: 'success', nextRoute: 'SignIn' },
	confirmationExpired: { icon: 'clock', tone: 'warning', nextRoute: 'SignIn' },
	resetExpired: { icon: 'clock', tone: 'warning', nextRoute: 'ForgotPassword' },
} as const;

/** Shows the `reason` that a mailed link was rejected, and a button to the next route. */
export function UnusableLinkScreen({
	reason,
}: {
	reason: keyof typeof SCREENS_BY_REASON;
}): ReactElement {
	const { t } = useTranslation(['account', 'common']);
	const navigation = useRootNavigation();
	const isSignedIn = useAppSelector(selectRole) !== null;
	const { nextRoute, ...appearance } = SCREENS_BY_REASON[reason];
	return (
		<Screen leading="close" title={t('welcome.appName')}>
			<EmptyState
				{...appearance}
				title={t(`link.${reason}.title`)}
				message={t(`link.${reason}.message`)}
				action={
					isSignedIn
						? { label: t('common:actions.done'), onPress: () => navigation.goBack() }
						: { label: t(`link.${reason}.action`), onPress: () => navigation.replace(nextRoute) }
				}
			/>
		</Screen>
	);
}
