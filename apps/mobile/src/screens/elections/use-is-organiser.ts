import { useAppSelector } from '../../store';
import { selectRole } from '../../store/session-slice';

/** False for an observer, who sees the Console and overview without their actions. */
export function useIsOrganiser(): boolean {
	return useAppSelector(selectRole) === 'organiser';
}
