import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { Row, Stack } from './Stack';

interface SectionHeadingProps {
	title: string;
	/** Usually a `LinkButton`. */
	action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
	return (
		<Row spread wrap style={styles.heading}>
			<Text role="heading" variant="label" color="textSecondary" style={styles.title}>
				{title}
			</Text>
			{action}
		</Row>
	);
}

export function Section({
	children,
	...heading
}: SectionHeadingProps & { children: ReactNode }): ReactElement {
	return (
		<Stack gap="none">
			<SectionHeading {...heading} />
			<Stack>{children}</Stack>
		</Stack>
	);
}

const styles = StyleSheet.create({
	heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
	title: { flexShrink: 1 },
});
