import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Avatar, Banner, Button, ButtonRow, LinkButton, Stack } from '../../components';
import { type PhotoResult, type PhotoSource, useServices } from '../../services';

const PHOTO_SIZE = 112;

type PhotoFailure = Exclude<PhotoResult['status'], 'picked' | 'cancelled'> | 'unreadable';

interface PhotoFieldProps {
	name: string;
	photoUri: string | null;
	error?: string;
	onPick: (photoName: string) => void;
	onRemove: () => void;
}

export function PhotoField({
	name,
	photoUri,
	error,
	onPick,
	onRemove,
}: PhotoFieldProps): ReactElement {
	const { t } = useTranslation(['editor', 'common']);
	const { photos } = useServices();
	const [failure, setFailure] = useState<PhotoFailure | null>(null);

	const pickPhoto = async (source: PhotoSource): Promise<void> => {
		const labels = {
			title: t('photo.crop'),
			confirm: t('photo.use'),
			cancel: t('common:actions.cancel'),
		};
		setFailure(null);
		const result = await photos
			.pickPhoto(source, labels)
			.catch(() => ({ status: 'unreadable' as const }));
		if (result.status === 'picked') {
			onPick(result.photo.name);
		} else if (result.status !== 'cancelled') {
			setFailure(result.status);
		}
	};

	const settingsAction = { label: t('photo.openSettings'), onPress: () => Linking.openSettings() };
	return (
		<Stack>
			<Stack align="center" gap="sm">
				<Avatar name={name} photoUri={photoUri} size={PHOTO_SIZE} />
				{photoUri && <LinkButton color="error" label={t('photo.remove')} onPress={onRemove} />}
			</Stack>
			<ButtonRow>
				<Button
					compact
					variant="tonal"
					icon="camera"
					label={t('photo.take')}
					onPress={() => pickPhoto('camera')}
				/>
				<Button
					compact
					variant="tonal"
					icon="image"
					label={t('photo.choose')}
					onPress={() => pickPhoto('library')}
				/>
			</ButtonRow>
			{(failure ?? error) && (
				<Banner
					tone="error"
					message={failure ? t(`photo.failures.${failure}`) : error}
					action={failure === 'blocked' ? settingsAction : undefined}
				/>
			)}
		</Stack>
	);
}
