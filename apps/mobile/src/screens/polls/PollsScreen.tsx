export function PollsScreen(): null {
	return null;
}
