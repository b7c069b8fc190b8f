import {
	createContext,
	type ReactElement,
	type ReactNode,
	useCallback,
	useContext,
	useMemo,
	useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { Toast, type ToastTone } from './Toast';

export interface Confirmation {
	title: string;
	/** Says what will happen. */
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	destructive?: boolean;
}

interface Overlays {
	confirm: (confirmation: Confirmation) => Promise<boolean>;
	showToast: (message: string, tone?: ToastTone) => void;
}

const OverlayContext = createContext<Overlays | null>(null);

/** Hosts the confirmation dialog and the toast. It needs the safe-area and i18n providers above it. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
	const { t } = useTranslation();
	const [pending, setPending] = useState<
		(Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
	>(null);
	const [toast, setToast] = useState<{ id: number; message: string; tone: ToastTone } | null>(null);
	const overlays = useMemo<Overlays>(
		() => ({
			confirm: (confirmation) => new Promise((resolve) => setPending({ ...confirmation, resolve })),
			showToast: (message, tone = 'success') =>
				setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, tone })),
		}),
		[],
	);
	const hideToast = useCallback(() => setToast(null), []);
	const resolveConfirmation = (isConfirmed: boolean): void => {
		pending?.resolve(isConfirmed);
		setPending(null);
	};
	return (
		<OverlayContext value={overlays}>
			{children}
			{toast && (
				<Toast key={toast.id} message={toast.message} tone={toast.tone} onExpire={hideToast} />
			)}
			{pending && (
				<Dialog
					visible
					title={pending.title}
					message={pending.message}
					onClose={() => resolveConfirmation(false)}
					actions={
						<>
							<Button
								variant={pending.destructive ? 'danger' : 'primary'}
								label={pending.confirmLabel}
								onPress={() => resolveConfirmation(true)}
							/>
							<Button
								variant="text"
								label={pending.cancelLabel ?? t('actions.cancel')}
								onPress={() => resolveConfirmation(false)}
							/>
						</>
					}
				/>
			)}
		</OverlayContext>
	);
}

function useOverlays(): Overlays {
	const overlays = useContext(OverlayContext);
	if (overlays === null) {
		throw new Error('useConfirm and useToast require an OverlayProvider ancestor.');
	}
	return overlays;
}

/** iOS presents one modal at a time: close any `Sheet` or `Dialog` before calling the result. */
export function useConfirm(): Overlays['confirm'] {
	return useOverlays().confirm;
}

export function useToast(): Overlays['showToast'] {
	return useOverlays().showToast;
}
