import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import type { LocalFile, Sharing } from '../../../apps/mobile/src/services';
import { Sheet } from './Sheet';

function saveToDownloads(file: LocalFile): void {
	Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}

/** Resolves when the user closes the sheet. */
function showShareSheet(content: string, action: ReactNode): Promise<void> {
	const root = createRoot(document.createElement('div'));
	return new Promise((resolve) => {
		function closeSheet() {
			root.unmount();
			resolve();
		}
		root.render(
			<Sheet title="Share sheet" onClose={closeSheet}>
				<p data-testid="shared-content">{content}</p>
				<div className="sheet-actions">
					<button onClick={closeSheet}>Close</button>
					{action}
				</div>
			</Sheet>,
		);
	});
}

export const sharing: Sharing = {
	shareText: (text) =>
		showShareSheet(text, <button onClick={() => navigator.clipboard.writeText(text)}>Copy</button>),
	shareFile: (file) =>
		showShareSheet(file.name, <button onClick={() => saveToDownloads(file)}>Download</button>),
	saveFile(file) {
		saveToDownloads(file);
		return Promise.resolve(true);
	},
};
