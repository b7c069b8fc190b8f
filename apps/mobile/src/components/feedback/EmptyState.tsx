import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '../../theme';
import type { IconName } from '../basics/icons';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Stack } from '../layout/Stack';

interface EmptyStateProps {
	icon?: IconName;
	tone?: Tone;
	/** Replaces `icon`. */
	illustration?: ReactNode;
	title: string;
	message?: string;
	action?: ButtonProps;
	/** Further actions, under `action`. */
	children?: ReactNode;
}

export function EmptyState({
	icon,
	tone,
	illustration,
	title,
	message,
	action,
	children,
}: EmptyStateProps): ReactElement {
	return (
		<Stack gap="xl" style={styles.container}>
			<Stack align="center" gap="lg">
				{illustration ?? (icon && <IconTile round icon={icon} tone={tone} size={80} />)}
				<Stack gap="xs">
					<Text role="heading" variant={illustration ? 'title' : 'cardTitle'} align="center">
						{title}
					</Text>
					{message ? (
						<Text color="textSecondary" align="center">
							{message}
						</Text>
					) : null}
				</Stack>
			</Stack>
			{(action || children) && (
				<Stack gap="sm">
					{action && <Button {...action} />}
					{children}
				</Stack>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({
	container: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
