import type { RouteTable } from '../../navigation/route-table';
import { NewPollScreen } from './NewPollScreen';
import { PollDetailsScreen } from './PollDetailsScreen';
import { PollResponseScreen } from './PollResponseScreen';

export type PollsParamList = {
	NewPoll: undefined;
	PollDetails: { slug: string };
	PollResponse: { slug: string };
};

export const pollsRoutes: RouteTable<PollsParamList> = {
	NewPoll: { component: NewPollScreen, access: 'signedIn' },
	PollDetails: { component: PollDetailsScreen, access: 'signedIn' },
	PollResponse: { component: PollResponseScreen, access: 'public' },
};
