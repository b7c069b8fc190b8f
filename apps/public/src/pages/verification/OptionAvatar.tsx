import { faPen } from '@fortawesome/free-solid-svg-icons';
import { getInitials } from '@tallyseal/theme';
import type { OptionRow } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { useSealedPhoto } from './use-sealed-photo';

/** The photo covers the initials, which remain if it is missing or altered. A motion's answer has none. */
export function OptionAvatar({ option }: { option: OptionRow }): ReactElement | null {
	const photoUrl = useSealedPhoto(option.photoHash);
	if (option.kind === 'answer') {
		return null;
	}
	const isPerson = option.kind === 'person';
	return (
		<span className="avatar" data-tone={isPerson ? 'primary' : 'neutral'} aria-hidden>
			{isPerson ? getInitials(option.name) : <Icon icon={faPen} />}
			{photoUrl && <img src={photoUrl} alt="" />}
		</span>
	);
}
