import type { ReactElement } from 'react';
import { Screen, type ScreenLayoutProps } from '../../components';
import type { MemberProps } from './member-context';
import { useBoardText } from './use-board-text';

export function MemberScreen({ context, ...props }: MemberProps & ScreenLayoutProps): ReactElement {
	const { title } = useBoardText(context.board);
	return <Screen subtitle={title} onRefresh={context.refetch} {...props} />;
}
