export { type ApiContext, invalidateServerData, sessionRejected } from './base-api';
export * from './generated';
export { type AppLink, buildAppLink, parseAppLink } from './links';
export { type ListEndpoint, type Page, useListPagesInfiniteQuery } from './paged-query';
export { type SavedPollAnswer, useLivePoll, usePollAnswer } from './poll-hooks';
export { hasErrorCode, isRequestError, type RequestError } from './request-error';
