import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppSelector } from '../../store';
import { selectRole } from '../../store/session-slice';

const CASES = {
	alreadyConfirmed: { icon: 'circle-check', tone: 'success', nextRoute: 'SignIn' },
	confirmationExpired: { icon: 'clock', tone: 'warning', nextRoute: 'SignIn' },
	resetExpired: { icon: 'clock', tone: 'warning', nextRoute: 'ForgotPassword' },
} as const;

/** Explains why a mailed link did nothing, and leads on. */
export function UnusableLinkScreen({ reason }: { reason: keyof typeof CASES }): ReactElement {
	const { t } = useTranslation(['account', 'common']);
	const navigation = useRootNavigation();
	const isSignedIn = useAppSelector(selectRole) !== null;
	const { nextRoute, ...appearance } = CASES[reason];
	return (
		<Screen leading="close">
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
