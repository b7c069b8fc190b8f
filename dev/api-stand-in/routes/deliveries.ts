import type { MailPreferencesBody, NoticeItem, NoticeStatus, ReminderItem } from '@tallyseal/api';
import { createRandomCode, CREDENTIAL_LENGTH, formatCode } from '@tallyseal/protocol';
import { randomUUID } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';
import { buildOverview, requireElection } from './elections';

const DAILY_RESEND_LIMIT = 3;

type StoredNotice = NoticeItem & { electionId: string; resendCount: number };
type NewNotice = Pick<StoredNotice, 'electionId' | 'kind' | 'recipient' | 'recipientName'>;

const getDeliveriesState = defineState(() => ({
	/** Newest first. */
	notices: [] as StoredNotice[],
	reminders: [] as (ReminderItem & { electionId: string })[],
	preferences: new Map<string, MailPreferencesBody>(),
}));

/** Sends at once. Like the development mail server, it refuses addresses at 550.example.org. */
export function sendNotice(context: StandInContext, notice: NewNotice, text = ''): void {
	const hasBounced = notice.recipient.endsWith('@550.example.org');
	getDeliveriesState(context).notices.unshift({
		resendCount: 0,
		...notice,
		id: randomUUID(),
		status: hasBounced ? 'bounced' : 'sent',
		failureReason: hasBounced ? 'address_not_found' : null,
		needsAttention: hasBounced,
		updatedAt: new Date().toISOString(),
	});
	if (!hasBounced) {
		const body =
			notice.kind === 'credential' ? formatCode(createRandomCode(CREDENTIAL_LENGTH)) : text;
		context.messages.push({
			to: notice.recipient,
			subject: notice.kind,
			text: body,
			html: '',
			replyTo: null,
		});
	}
}

function listElectionNotices(
	context: StandInContext,
	token: string | null,
	electionId: string,
): StoredNotice[] {
	requireElection(context, token, electionId);
	return getDeliveriesState(context).notices.filter((notice) => notice.electionId === electionId);
}

function requireNotice(
	context: StandInContext,
	token: string | null,
	{ electionId, noticeId }: { electionId: string; noticeId: string },
): StoredNotice {
	const notice = listElectionNotices(context, token, electionId).find(({ id }) => id === noticeId);
	if (!notice) {
		throw new StandInError(404, 'not_found');
	}
	return notice;
}

export const deliveriesRoutes: StandInRoutes = {
	getDeliverySummary({ electionId }, context, token) {
		const notices = listElectionNotices(context, token, electionId);
		const countStatus = (status: NoticeStatus): number =>
			notices.filter((notice) => notice.status === status).length;
		return {
			...buildOverview(requireElection(context, token, electionId)),
			noticeCounts: {
				queued: 0,
				sent: countStatus('sent'),
				delivered: 0,
				bounced: countStatus('bounced'),
				failed: 0,
				cancelled: 0,
			},
			retryableCount: 0,
			credentialChanges: { resend: 0, addressChange: 0, lostCode: 0 },
		};
	},
	listNotices: ({ electionId, status, search = '' }, context, token) => ({
		items: listElectionNotices(context, token, electionId)
			.filter(
				(notice) => (!status || notice.status === status) && notice.recipient.includes(search),
			)
			.sort((left, right) => Number(right.needsAttention) - Number(left.needsAttention)),
		nextCursor: null,
	}),
	getResendOptions(ids, context, token) {
		const { recipient, resendCount } = requireNotice(context, token, ids);
		return {
			email: recipient,
			canResend: true,
			canChangeAddress: true,
			remainingResendCount: DAILY_RESEND_LIMIT - resendCount,
		};
	},
	resendNotice({ resendRequest: { email }, ...ids }, context, token) {
		const notice = requireNotice(context, token, ids);
		if (notice.resendCount === DAILY_RESEND_LIMIT) {
			throw new StandInError(429, 'resend_limit_reached', { limit: DAILY_RESEND_LIMIT });
		}
		notice.resendCount += 1;
		notice.needsAttention = false;
		sendNotice(context, { ...notice, recipient: email ?? notice.recipient });
	},
	dismissNotice(ids, context, token) {
		requireNotice(context, token, ids).needsAttention = false;
	},
	getMailPreferences: ({ electionId }, context, token) =>
		getDeliveriesState(context).preferences.get(electionId) ?? {
			replyTo: requireActor(context, token, 'organiser').account.email,
			credentialMessage: '',
		},
	updateMailPreferences({ electionId, mailPreferencesBody }, context, token) {
		requireElection(context, token, electionId);
		getDeliveriesState(context).preferences.set(electionId, mailPreferencesBody);
	},
	sendTestNotice({ electionId, testNoticeRequest: { message } }, context, token) {
		const { email, name } = requireActor(context, token, 'organiser').account;
		sendNotice(
			context,
			{ electionId, kind: 'test', recipient: email, recipientName: name },
			message,
		);
		return { email };
	},
	getReminders: ({ electionId }, context, token) => ({
		...buildOverview(requireElection(context, token, electionId)),
		reminders: getDeliveriesState(context).reminders.filter(
			(item) => item.electionId === electionId,
		),
	}),
	// Reads times as UTC, the zone of the test elections.
	createReminder({ electionId, reminderRequest: { message, localSendAt } }, context, token) {
		requireElection(context, token, electionId);
		const sendAt = localSendAt ? `${localSendAt}Z` : new Date().toISOString();
		if (localSendAt && Date.parse(sendAt) <= Date.now()) {
			const fields = { localSendAt: { code: 'reminder_time_passed', params: {} } };
			throw new StandInError(422, 'invalid_input', { fields });
		}
		const reminder = {
			id: randomUUID(),
			electionId,
			message,
			sendAt,
			recipientCount: localSendAt ? null : 0,
		};
		getDeliveriesState(context).reminders.unshift(reminder);
		return reminder;
	},
	cancelReminder({ electionId, reminderId }, context, token) {
		requireElection(context, token, electionId);
		const state = getDeliveriesState(context);
		state.reminders = state.reminders.filter(({ id }) => id !== reminderId);
	},
};
