import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { Sharing } from '../services';
import { catchCancel } from './errors';

export const sharing: Sharing = {
	async shareText(text) {
		await Share.open({ message: text, failOnCancel: false });
	},
	async shareFile({ uri, mimeType }) {
		await Share.open({ url: uri, type: mimeType, failOnCancel: false });
	},
	async saveFile({ uri, name, mimeType }) {
		// Without `copy`, iOS moves the file out of the cache while a screen may still show it.
		const documents = await catchCancel(
			saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true }),
			errorCodes.OPERATION_CANCELED,
		);
		if (documents?.[0].error) {
			throw new Error(`Saving the file failed: ${documents[0].error}`);
		}
		return documents !== null;
	},
};
