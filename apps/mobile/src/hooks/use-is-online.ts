import { useAppSelector } from '../store';

export function useIsOnline(): boolean {
	return useAppSelector((state) => state.api.config.online);
}
