import { buildPhotoUrl, type OptionRow } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Avatar, IconTile } from '../../components';
import { useServices } from '../../services';

interface OptionAvatarProps {
	option: OptionRow;
	size?: number;
}

/** A motion's answer has no picture. */
export function OptionAvatar({ option, size = 40 }: OptionAvatarProps): ReactElement | null {
	const { serverUrl } = useServices();
	const { kind, name, photoHash } = option;
	switch (kind) {
		case 'person':
			return <Avatar name={name} photoUri={buildPhotoUrl(serverUrl, photoHash)} size={size} />;
		case 'otherWriteIn':
			return <IconTile round icon="pen" tone="neutral" size={size} />;
		case 'answer':
			return null;
	}
}
