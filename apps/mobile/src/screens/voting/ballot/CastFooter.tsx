import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner, Button, ErrorBanner, Strong, Text, useAnnouncement } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { type CastState, isPermanentlyRefused, isUnconfirmed } from './cast-state';

const CAST_ENABLE_DELAY_MS = 500;
/** Above it, the warning's second sentence would make the pinned footer cover the review. */
const MAX_FONT_SCALE_FOR_FULL_WARNING = 1.3;

/** Cast appears where the previous page's button was, so a double tap there must not reach it. */
function useIsCastEnabled(): boolean {
	const [isEnabled, setIsEnabled] = useState(false);
	useFocusEffect(
		useCallback(() => {
			const timer = setTimeout(() => setIsEnabled(true), CAST_ENABLE_DELAY_MS);
			return () => {
				clearTimeout(timer);
				setIsEnabled(false);
			};
		}, []),
	);
	return isEnabled;
}

interface CastFooterProps {
	castState: CastState;
	isValid: boolean;
	onCast: () => unknown;
	onClose: () => void;
}

export function CastFooter({ castState, isValid, onCast, onClose }: CastFooterProps): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	const isOnline = useIsOnline();
	const isCastEnabled = useIsCastEnabled();
	const { fontScale } = useWindowDimensions();
	const { status } = castState;
	const progressLabel =
		status === 'encrypting' || status === 'sending' ? t(`cast.${status}`) : undefined;
	useAnnouncement(progressLabel);

	const renderNotice = (): ReactElement => {
		if (isUnconfirmed(castState)) {
			return (
				<Banner
					tone="error"
					icon="plug-circle-xmark"
					title={t('offline.title')}
					message={t('cast.unconfirmed')}
				/>
			);
		}
		if (castState.status === 'failed') {
			return <ErrorBanner error={castState.error} />;
		}
		return (
			<Text variant="supporting" color="textSecondary" align="center">
				<Strong>{t('cast.finalTitle')}</Strong>{' '}
				{fontScale <= MAX_FONT_SCALE_FOR_FULL_WARNING && t('cast.finalMessage')}
			</Text>
		);
	};

	return (
		<>
			{renderNotice()}
			{isPermanentlyRefused(castState) ? (
				<Button variant="outline" label={t('common:actions.close')} onPress={onClose} />
			) : (
				<Button
					icon="lock"
					label={progressLabel ?? t('cast.action')}
					busy={progressLabel !== undefined || status === 'cast'}
					disabled={!isValid || !isCastEnabled || (!isOnline && progressLabel === undefined)}
					onPress={onCast}
				/>
			)}
		</>
	);
}
