import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import type { MemberProps } from '../member-context';
import { SetupScreen } from './SetupScreen';

export function WaitingView({
	context,
	isUnlocked,
}: MemberProps & { isUnlocked: boolean }): ReactElement {
	const { t } = useTranslation('board');
	return (
		<SetupScreen context={context}>
			<Banner
				tone="success"
				title={t('setup.waitingTitle')}
				message={t(isUnlocked ? 'setup.waitingUnlocked' : 'setup.waitingLocked')}
			/>
		</SetupScreen>
	);
}
