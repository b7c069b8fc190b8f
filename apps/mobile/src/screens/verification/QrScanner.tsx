import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner, Button, Stack, Text } from '../../components';
import { type CameraPermission, useServices } from '../../services';
import { RADII, useAppTheme } from '../../theme';

interface QrScannerProps {
	onScan: (text: string) => void;
	/** Why the last code was refused; shown under the viewfinder. */
	error?: string;
	/** Replaces the advice to type the code, which is shown when the camera cannot be used. */
	noCameraMessage?: string;
}

/** A button that asks for the camera, then the viewfinder. */
export function QrScanner({ onScan, error, noCameraMessage }: QrScannerProps): ReactElement {
	const { t } = useTranslation('verification');
	const { colors } = useAppTheme();
	const { scanner } = useServices();
	const isFocused = useIsFocused();
	const [permission, setPermission] = useState<CameraPermission | null>(null);

	if (permission === 'granted') {
		return (
			<Stack>
				<View style={[styles.viewfinder, { backgroundColor: colors.inset }]}>
					<scanner.View
						isActive={isFocused}
						onScan={onScan}
						onError={() => setPermission('unavailable')}
						style={StyleSheet.absoluteFill}
					/>
				</View>
				{error ? (
					<Banner tone="error" message={error} />
				) : (
					<Text variant="supporting" color="textSecondary" align="center">
						{t('scanner.aim')}
					</Text>
				)}
			</Stack>
		);
	}
	return (
		<Stack>
			{permission !== null && (
				<Banner
					tone="warning"
					message={noCameraMessage ?? t(`scanner.${permission}`)}
					action={
						permission === 'blocked'
							? { label: t('scanner.openSettings'), onPress: () => Linking.openSettings() }
							: undefined
					}
				/>
			)}
			<Button
				variant="tonal"
				icon="camera"
				label={t('scanner.start')}
				onPress={async () => setPermission(await scanner.requestPermission())}
			/>
		</Stack>
	);
}

const styles = StyleSheet.create({
	viewfinder: { aspectRatio: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
