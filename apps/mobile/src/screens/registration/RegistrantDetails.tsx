import type { MatchKind, RegistrantItem } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Note, Row, Stack, Text } from '../../components';

const POSITIVE_MATCH_KINDS: MatchKind[] = ['address_matches_member', 'number_matches_member'];

export function RegistrantDetails({ registrant }: { registrant: RegistrantItem }): ReactElement {
	const { t } = useTranslation('registration');
	return (
		<>
			<Row>
				<Avatar name={registrant.name} />
				<Stack fill gap="none">
					<Text variant="rowTitle">{registrant.name}</Text>
					<Text variant="supporting" color="textSecondary">
						{registrant.email}
					</Text>
				</Stack>
			</Row>
			{registrant.answers.length > 0 && (
				<Row wrap gap="sm" align="flex-start">
					{registrant.answers.map(({ label, value }, index) => (
						<View key={index} accessible style={styles.answer}>
							<Text variant="caption" color="textSecondary">
								{label}
							</Text>
							<Text variant="label">{value}</Text>
						</View>
					))}
				</Row>
			)}
			{registrant.hints.length > 0 && (
				<Stack gap="xs">
					{registrant.hints.map(({ kind, name }) => (
						<Note
							key={kind}
							icon={POSITIVE_MATCH_KINDS.includes(kind) ? 'circle-check' : 'triangle-exclamation'}
							tone={POSITIVE_MATCH_KINDS.includes(kind) ? 'success' : 'warning'}
						>
							{t(`review.hints.${kind}`, { name })}
						</Note>
					))}
				</Stack>
			)}
		</>
	);
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' } });
