import { invalidateServerData } from '@tallyseal/api';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import { type PushMessage, useServices } from '../../services';
import { useAppDispatch } from '../../store';
import { type LiveEvent, openLiveConnection } from './live-connection';
import { createRefetchScheduler } from './refetch-scheduler';

const MIN_NOTIFICATION_INTERVAL_MS = 60_000;

const NOTIFIED_EVENT_KINDS = [
	'ceremony_started',
	'notice_bounced',
	'offer_prepared',
	'registration_received',
	'result_published',
] as const;

function usePushNotifications(token: string): void {
	const { t } = useTranslation('account');
	const { notifications, push } = useServices();

	const showMessage = useEffectEvent(async (message: PushMessage) => {
		if (await notifications.requestPermission()) {
			await notifications.showNotification(message, t('notifications.channel'));
		}
	});

	useEffect(() => {
		const lastShownMsById = new Map<string, number>();
		const removeHandler = push.onMessage((message) => {
			if (Date.now() - (lastShownMsById.get(message.id) ?? 0) >= MIN_NOTIFICATION_INTERVAL_MS) {
				lastShownMsById.set(message.id, Date.now());
				void showMessage(message);
			}
		});
		void push.register(token);
		return () => {
			removeHandler();
			void push.register(null);
		};
	}, [push, token]);
}

/** Refetches what is on screen after live events, and feeds the push gateway. */
export function LiveUpdates({ token }: { token: string }): null {
	const { t } = useTranslation('account');
	const dispatch = useAppDispatch();
	const { push, serverUrl } = useServices();
	const isOnline = useIsOnline();
	usePushNotifications(token);

	const deliverPushMessage = useEffectEvent((event: LiveEvent) => {
		const kind = NOTIFIED_EVENT_KINDS.find((notifiedKind) => notifiedKind === event.kind);
		if (kind !== undefined) {
			push.deliverMessage({
				id: `${kind}:${event.electionId ?? ''}`,
				title: t(`notifications.${kind}.title`),
				body: t(`notifications.${kind}.body`),
			});
		}
	});

	useEffect(() => {
		if (!isOnline) {
			return undefined;
		}
		const scheduler = createRefetchScheduler(() => dispatch(invalidateServerData()));
		const closeConnection = openLiveConnection({
			serverUrl,
			token,
			onGap: scheduler.schedule,
			onEvent: (event) => {
				scheduler.schedule();
				deliverPushMessage(event);
			},
		});
		return () => {
			closeConnection();
			scheduler.cancel();
		};
	}, [dispatch, isOnline, serverUrl, token]);

	return null;
}
