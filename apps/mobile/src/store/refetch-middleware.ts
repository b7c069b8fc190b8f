import { isAction, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api, invalidateServerData } from '@tallyseal/api';

/**
 * These POST requests change nothing that a query shows. A refetch after a voter's request would
 * also send a signed-in organiser's session token at the moment of their vote.
 */
const changesNoQuery = isAnyOf(
	api.endpoints.castBallot.matchFulfilled,
	api.endpoints.claimSession.matchFulfilled,
	api.endpoints.lookUpCredential.matchFulfilled,
	api.endpoints.lookUpReceipt.matchFulfilled,
	api.endpoints.previewMemberImport.matchFulfilled,
	api.endpoints.uploadMemberFile.matchFulfilled,
	api.endpoints.uploadPhoto.matchFulfilled,
);

/** Keeps every mounted screen current after a change, including those lower in the stack. */
export const refetchAfterMutation: Middleware = (store) => (next) => (action) => {
	const result = next(action);
	const isFulfilledMutation =
		isAction(action) && action.type === `${api.reducerPath}/executeMutation/fulfilled`;
	if (isFulfilledMutation && !changesNoQuery(action)) {
		store.dispatch(invalidateServerData());
	}
	return result;
};
