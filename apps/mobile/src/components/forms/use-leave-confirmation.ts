import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type Confirmation, useConfirm } from '../feedback/OverlayProvider';

/**
 * Asks before the screen is removed while `hasUnsavedInput`: by the back button, Android's back
 * action or the iOS swipe. Call the returned `allowLeaving` before navigating away after a save.
 */
export function useLeaveConfirmation(
	hasUnsavedInput: boolean,
	confirmation?: Confirmation,
): { allowLeaving: () => void } {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const isAllowedRef = useRef(false);
	const defaultConfirmation = {
		title: t('discard.title'),
		message: t('discard.message'),
		confirmLabel: t('discard.confirm'),
		cancelLabel: t('discard.cancel'),
		destructive: true,
	};
	usePreventRemove(hasUnsavedInput, ({ data }) => {
		const leaveScreen = (): void => navigation.dispatch(data.action);
		if (isAllowedRef.current) {
			leaveScreen();
			return;
		}
		void confirm(confirmation ?? defaultConfirmation).then(
			(isConfirmed) => isConfirmed && leaveScreen(),
		);
	});
	return {
		allowLeaving: () => {
			isAllowedRef.current = true;
		},
	};
}
