import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { DownloadError, HashMismatchError } from '../../services';
import { files } from '../files';

const mockFetch = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
	CachesDirectoryPath: '/cache',
	exists: async () => true,
	hash: async () => 'ab12',
	mkdir: jest.fn(),
	moveFile: jest.fn(),
	unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
	errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
	types: {},
	keepLocalCopy: jest.fn(),
	pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ config: () => ({ fetch: mockFetch }) }));
jest.mock('uuid', () => ({ v4: () => 'id' }));

const REQUEST = { url: 'https://example.org/invoice', name: 'a.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
	jest.resetAllMocks();
	mockFetch.mockResolvedValue({ info: () => ({ status: 200 }) });
	(pick as jest.Mock).mockResolvedValue([{ uri: 'content://documents/1', name: 'My list.csv' }]);
});

describe('downloadFile', () => {
	test('sends the headers', async () => {
		await files.downloadFile({ ...REQUEST, headers: { Authorization: 'Bearer token' } });

		expect(mockFetch).toHaveBeenCalledWith('GET', REQUEST.url, { Authorization: 'Bearer token' });
	});

	test('encodes the name in the URI', async () => {
		const file = await files.downloadFile({ ...REQUEST, name: 'Zoë #1 100%.pdf' });

		expect(file.uri).toBe('file:///cache/files/id/Zo%C3%AB%20%231%20100%25.pdf');
	});

	test.each([
		{ name: 'Łukasz Żółć.pdf', expected: 'Łukasz Żółć.pdf' },
		{ name: '../../Chair/Treasurer.pdf', expected: '__.._Chair_Treasurer.pdf' },
		{ name: `${'𝒜'.repeat(100)}.pdf`, expected: `${'𝒜'.repeat(56)}.pdf` },
	])('names the file $expected', async ({ name, expected }) => {
		expect((await files.downloadFile({ ...REQUEST, name })).name).toBe(expected);
	});

	test('rejects an error status and deletes its body', async () => {
		mockFetch.mockResolvedValue({ info: () => ({ status: 404 }) });

		await expect(files.downloadFile(REQUEST)).rejects.toEqual(new DownloadError(404));
		expect(unlink).toHaveBeenCalledWith('/cache/files/id/a.pdf');
	});

	test('keeps a file with the expected hash', async () => {
		await files.downloadFile({ ...REQUEST, sha256: 'ab12' });

		expect(unlink).not.toHaveBeenCalled();
	});

	test('rejects and deletes a file with another hash', async () => {
		await expect(files.downloadFile({ ...REQUEST, sha256: 'cd34' })).rejects.toThrow(
			HashMismatchError,
		);
		expect(unlink).toHaveBeenCalledWith('/cache/files/id/a.pdf');
	});

	test('deletes an interrupted download', async () => {
		mockFetch.mockRejectedValue(new Error('Download interrupted.'));

		await expect(files.downloadFile(REQUEST)).rejects.toThrow('interrupted');
		expect(unlink).toHaveBeenCalledWith('/cache/files/id/a.pdf');
	});
});

describe('pickCsvFile', () => {
	test('moves a copy into the directory that clearCache deletes', async () => {
		(keepLocalCopy as jest.Mock).mockResolvedValue([
			{ status: 'success', localUri: 'file:///cache/copy/My%20list.csv' },
		]);

		const file = await files.pickCsvFile();
		await files.clearCache();

		expect(file?.uri).toBe('file:///cache/files/id/My%20list.csv');
		expect(moveFile).toHaveBeenCalledWith('/cache/copy/My list.csv', '/cache/files/id/My list.csv');
		expect(unlink).toHaveBeenCalledWith('/cache/files');
	});

	test('gives null on cancel', async () => {
		jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

		expect(await files.pickCsvFile()).toBeNull();
	});

	test('rejects if the copy fails', async () => {
		(keepLocalCopy as jest.Mock).mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

		await expect(files.pickCsvFile()).rejects.toThrow('No space');
	});
});

test("appendToFormData adds React Native's file part", async () => {
	const append = jest.fn();
	const file = { uri: 'file:///a.csv', name: 'a.csv', mimeType: 'text/csv' };

	await files.appendToFormData({ append } as unknown as FormData, 'file', file);

	expect(append).toHaveBeenCalledWith('file', { uri: file.uri, name: 'a.csv', type: 'text/csv' });
});
