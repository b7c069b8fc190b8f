import { describeAmendments, useLocalizer } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import type { VoterSession } from '../voter-session';

export function AmendmentBanners({ session }: { session: VoterSession }): ReactElement {
	const localizer = useLocalizer();
	const approvedWriteIns = session.writeIns.flatMap(({ approved }) => approved);
	const amendments = describeAmendments(
		session.amendments,
		session.sealed.configuration,
		approvedWriteIns,
		localizer,
	);
	return (
		<>
			{amendments.map(({ title, description }, index) => (
				<Banner key={index} tone="warning" title={title} message={description} />
			))}
		</>
	);
}
