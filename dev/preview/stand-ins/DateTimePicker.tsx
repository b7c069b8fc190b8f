import { type ReactElement, useState } from 'react';

import type { DateTimePickerProps } from '../../../apps/mobile/src/services';
import { Sheet } from './Sheet';

export function DateTimePicker({
	value,
	labels,
	onConfirm,
	onCancel,
}: DateTimePickerProps): ReactElement {
	const [selection, setSelection] = useState(value);
	return (
		<Sheet title={labels.title} onClose={onCancel}>
			<input
				type="datetime-local"
				aria-label="Date and time"
				value={selection}
				onChange={(event) => setSelection(event.target.value)}
			/>
			<div className="sheet-actions">
				<button onClick={onCancel}>{labels.cancel}</button>
				<button disabled={selection === ''} onClick={() => onConfirm(selection)}>
					{labels.confirm}
				</button>
			</div>
		</Sheet>
	);
}
