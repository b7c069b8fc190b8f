import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { sharing } from '../sharing';

jest.mock('@react-native-documents/picker', () => ({
	errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
	saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

test('shares a file by its URI and treats a dismissal as normal', async () => {
	await sharing.shareFile(FILE);

	expect(Share.open).toHaveBeenCalledWith({
		url: FILE.uri,
		type: FILE.mimeType,
		failOnCancel: false,
	});
});

test('saveFile gives true once the copy is written', async () => {
	jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://1', name: 'a', error: null }]);

	expect(await sharing.saveFile(FILE)).toBe(true);
});

test('saveFile gives false on cancel', async () => {
	jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

	expect(await sharing.saveFile(FILE)).toBe(false);
});

test('saveFile rejects when the library resolves with a write error', async () => {
	jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://1', name: 'a', error: 'Full' }]);

	await expect(sharing.saveFile(FILE)).rejects.toThrow('Full');
});
