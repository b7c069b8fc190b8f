import { useAppSelector } from '../store';
import { selectRole } from '../store/session-slice';

/** False for observers, board accounts and without a session. */
export function useIsOrganiser(): boolean {
	return useAppSelector(selectRole) === 'organiser';
}
