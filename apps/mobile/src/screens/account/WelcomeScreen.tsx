import { LANGUAGE_NAMES } from '@tallyseal/i18n';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
	Button,
	ListRow,
	RowGroup,
	Screen,
	SealMark,
	Section,
	Stack,
	Text,
} from '../../components';
import { useLanguage } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { SPACING } from '../../theme';
import { LanguageSheet } from './LanguageSheet';
import { VoterActions } from './VoterActions';

const MIN_HEIGHT_FOR_LARGE_SEAL = 740;

export function WelcomeScreen(): ReactElement {
	const { t } = useTranslation('account');
	const navigation = useRootNavigation();
	const { height } = useWindowDimensions();
	const languageName = LANGUAGE_NAMES[useLanguage()];
	const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
	return (
		<Screen
			leading="none"
			offlineNotice={false}
			actions={
				<Button
					variant="tonal"
					icon="globe"
					trailingIcon="chevron-down"
					label={languageName}
					aria-label={t('welcome.language', { language: languageName })}
					onPress={() => setIsLanguageSheetOpen(true)}
					style={styles.languageButton}
				/>
			}
			hero={
				<Stack align="center" gap="sm" style={styles.hero}>
					<SealMark halo size={height < MIN_HEIGHT_FOR_LARGE_SEAL ? 96 : 190} />
					<Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1.5}>
						{t('welcome.appName')}
					</Text>
					<Text color="textSecondary" align="center" style={styles.tagline}>
						{t('welcome.tagline')}
					</Text>
				</Stack>
			}
		>
			<Stack style={styles.voterActions}>
				<VoterActions isPrimary />
			</Stack>
			<Section title={t('welcome.teamHeading')}>
				<RowGroup>
					<ListRow
						icon="arrow-right-to-bracket"
						title={t('signIn.title')}
						subtitle={t('welcome.signInHint')}
						onPress={() => navigation.navigate('SignIn')}
					/>
					<ListRow
						icon="user-plus"
						title={t('signUp.title')}
						subtitle={t('welcome.signUpHint')}
						onPress={() => navigation.navigate('SignUp')}
					/>
				</RowGroup>
			</Section>
			<LanguageSheet visible={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	languageButton: { marginRight: SPACING.sm },
	hero: { paddingBottom: SPACING.xl },
	voterActions: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
	tagline: { fontSize: 20, lineHeight: 28 },
});
