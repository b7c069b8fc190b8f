import { faPen } from '@fortawesome/free-solid-svg-icons';
import { getInitials } from '@tallyseal/theme';
import { buildPhotoUrl, type OptionRow } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { SERVER_URL } from '../../store';

/** The photo covers the initials, which remain if it fails to load. A motion's answer has none. */
export function OptionAvatar({ option }: { option: OptionRow }): ReactElement | null {
	if (option.kind === 'answer') {
		return null;
	}
	const isPerson = option.kind === 'person';
	const photoUrl = buildPhotoUrl(SERVER_URL, option.photoHash);
	return (
		<span className="avatar" data-tone={isPerson ? 'primary' : 'neutral'} aria-hidden>
			{isPerson ? getInitials(option.name) : <Icon icon={faPen} />}
			{photoUrl && (
				<img
					src={photoUrl}
					alt=""
					loading="lazy"
					onError={({ currentTarget }) => (currentTarget.hidden = true)}
				/>
			)}
		</span>
	);
}
