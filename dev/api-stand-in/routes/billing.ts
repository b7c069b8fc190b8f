import type { OfferView } from '@tallyseal/api';
import { randomUUID } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';

const getOffers = defineState((): OfferView[] => []);

/** Does what the operator's `prepare-offer` command does. */
export function addOffer(context: StandInContext, overrides: Partial<OfferView> = {}): OfferView {
	const id = randomUUID();
	const offer: OfferView = {
		id,
		planName: 'Community',
		terms: 'Twelve months of elections.',
		amount: '240.00',
		currency: 'GBP',
		status: 'pending',
		createdAt: new Date().toISOString(),
		decidedAt: null,
		invoicePdfUrl: `/offers/${id}/invoice`,
		...overrides,
	};
	getOffers(context).unshift(offer);
	return offer;
}

function decideOffer(
	context: StandInContext,
	sessionToken: string | null,
	offerId: string,
	status: OfferView['status'],
): OfferView {
	requireActor(context, sessionToken, 'organiser');
	const offer = getOffers(context).find(({ id }) => id === offerId);
	if (offer === undefined) {
		throw new StandInError(404, 'not_found');
	}
	if (offer.status !== 'pending') {
		throw new StandInError(409, 'offer_already_decided');
	}
	return Object.assign(offer, { status, decidedAt: new Date().toISOString() });
}

export const billingRoutes: StandInRoutes = {
	getPlan(_arguments, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		const offers = getOffers(context);
		return {
			offer: offers.find(({ status }) => status === 'accepted') ?? null,
			pendingOfferCount: offers.filter(({ status }) => status === 'pending').length,
			electionCount: 0,
			voterCount: 0,
		};
	},
	listOffers(_arguments, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		return { items: getOffers(context), nextCursor: null };
	},
	acceptOffer: ({ offerId }, context, sessionToken) =>
		decideOffer(context, sessionToken, offerId, 'accepted'),
	declineOffer: ({ offerId }, context, sessionToken) =>
		decideOffer(context, sessionToken, offerId, 'declined'),
};
