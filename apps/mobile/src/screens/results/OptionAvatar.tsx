import type { OptionRow } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Avatar, IconTile } from '../../components';

interface OptionAvatarProps {
	option: OptionRow;
	/** From `useOptionPhotos`. */
	photoUri: string | undefined;
	size?: number;
}

/** A motion's answer has no picture. */
export function OptionAvatar({
	option,
	photoUri,
	size = 40,
}: OptionAvatarProps): ReactElement | null {
	switch (option.kind) {
		case 'person':
			return <Avatar name={option.name} photoUri={photoUri} size={size} />;
		case 'otherWriteIn':
			return <IconTile round icon="pen" tone="neutral" size={size} />;
		case 'answer':
			return null;
	}
}
