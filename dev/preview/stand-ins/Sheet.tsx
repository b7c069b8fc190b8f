import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface SheetProps {
	title: string;
	onClose: () => void;
	children: ReactNode;
}

/** Stands in for a system sheet. `Modal` gives it the role `dialog` and stacks it on the app's. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
	return (
		<Modal transparent aria-label={title} onRequestClose={onClose}>
			<div className="sheet-backdrop">
				<div className="sheet">
					<h2>{title}</h2>
					{children}
				</div>
			</div>
		</Modal>
	);
}
