import type { ImportPreview } from '@tallyseal/api';
import { StandInError, type StandInRoutes } from '@tallyseal/dev/api-stand-in/route';
import { createFakeFile } from '@tallyseal/dev/fakes/files';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';
import { assignRole } from '../column-roles';

const PREVIEW: ImportPreview = {
	id: 'import-1',
	encoding: 'windows-1252',
	encodingChoices: [],
	columns: [
		{ label: 'Mail', role: 'email', example: 'ann@example.org' },
		{ label: 'Card', role: 'custom', example: '007' },
	],
	counts: { addedCount: 104, updatedCount: 0, skippedCount: 11 },
	sampleMembers: [],
	skippedRows: [{ rowNumber: 9, reason: 'repeated_email', value: 'a@x.org', firstRowNumber: 2 }],
};

async function pickFile(uploadMemberFile: StandInRoutes['uploadMemberFile']) {
	const device = await createTestDevice();
	await signInTestDevice(device);
	device.services.files.pickCsvFile.mockResolvedValue(createFakeFile('list.csv', 'text/csv'));
	device.standIn.routes.uploadMemberFile = uploadMemberFile;
	await renderApp(device.services);
	navigateTo('ImportMembers');
	fireEvent.press(await screen.findByText('Choose a file'));
	return device.standIn.routes;
}

async function openPreview() {
	const routes = await pickFile(() => PREVIEW);
	await screen.findByText('Import 104 members');
	return routes;
}

test('a file of unknown encoding is previewed once the organiser chooses one', async () => {
	await pickFile(({ encoding }) => {
		if (encoding !== 'ibm850') {
			throw new StandInError(422, 'file_encoding_unknown');
		}
		return { ...PREVIEW, encoding };
	});
	await screen.findByText(/text encoding was not recognised/);

	fireEvent.press(screen.getByLabelText(/Text encoding/));
	fireEvent.press(await screen.findByRole('radio', { name: 'Western European (DOS)' }));

	expect(await screen.findByText('Import 104 members')).toBeOnTheScreen();
});

async function openAmbiguousPreview() {
	const ambiguousPreview: ImportPreview = {
		...PREVIEW,
		encoding: 'windows-1250',
		encodingChoices: [
			{ encoding: 'windows-1252', example: 'Lefèvre' },
			{ encoding: 'windows-1250', example: 'Lefčvre' },
		],
	};
	const routes = await pickFile(() => ambiguousPreview);
	routes.previewMemberImport = ({ importOptions: { encoding, roles } }) => ({
		...(encoding ? { ...PREVIEW, encoding } : ambiguousPreview),
		columns: PREVIEW.columns.map((column, index) => ({
			...column,
			role: roles?.[index] ?? column.role,
		})),
	});
	await screen.findByText('Which spelling is right?');
}

test('the chosen spelling sets the encoding and allows the import', async () => {
	await openAmbiguousPreview();

	fireEvent.press(screen.getByRole('radio', { name: /Lefèvre/ }));

	await waitFor(() => expect(screen.getByRole('button', { name: /^Import 104/ })).toBeEnabled());
	expect(screen.getByLabelText(/Text encoding.*Western European/)).toBeOnTheScreen();
});

test('the import waits for the spelling, also after a column changes', async () => {
	await openAmbiguousPreview();

	fireEvent.press(screen.getByText('Card'));
	fireEvent.press(await screen.findByRole('radio', { name: 'Leave out' }));
	await waitFor(() => expect(screen.queryByText('Other detail')).not.toBeOnTheScreen());

	expect(screen.getByRole('button', { name: /^Import 104/ })).toBeDisabled();
});

test('the preview gives the reason for a listed row and counts the unlisted ones', async () => {
	await openPreview();

	expect(screen.getByText('Same address as row 2')).toBeOnTheScreen();
	expect(screen.getByText('10 more rows are skipped.')).toBeOnTheScreen();
});

test('confirming sends the encoding and the roles on screen', async () => {
	const routes = await openPreview();
	const confirmImport = jest.fn((_arguments) => PREVIEW.counts);
	routes.confirmMemberImport = confirmImport;
	routes.previewMemberImport = ({ importOptions: { roles } }) => ({
		...PREVIEW,
		columns: PREVIEW.columns.map((column, index) => ({ ...column, role: roles![index]! })),
	});
	fireEvent.press(screen.getByText('Card'));
	fireEvent.press(await screen.findByRole('radio', { name: 'Leave out' }));
	await waitFor(() => expect(screen.queryByText('Other detail')).not.toBeOnTheScreen());

	fireEvent.press(screen.getByText('Import 104 members'));

	await screen.findByText('104 added, 11 skipped');
	expect(confirmImport.mock.calls[0]?.[0].importOptions).toEqual({
		encoding: 'windows-1252',
		roles: ['email', 'ignored'],
	});
});

test('a refused confirmation keeps the preview', async () => {
	const routes = await openPreview();
	routes.confirmMemberImport = () => {
		throw new StandInError(409, 'directory_full', { limit: 250_000 });
	};

	fireEvent.press(screen.getByText('Import 104 members'));

	await screen.findByText('A directory holds at most 250,000 members.');
	expect(screen.getByText('Card')).toBeOnTheScreen();
});

test('an expired upload asks for the file again', async () => {
	const routes = await openPreview();
	routes.confirmMemberImport = () => {
		throw new StandInError(404, 'not_found');
	};

	fireEvent.press(screen.getByText('Import 104 members'));

	await screen.findByText(/no longer on the server/);
	expect(screen.getByText('Choose a file')).toBeOnTheScreen();
});

test.each([
	{ roles: ['email', 'custom'], role: 'email', expected: ['custom', 'email'] },
	{ roles: ['name', 'custom'], role: 'last_name', expected: ['custom', 'last_name'] },
	{ roles: ['first_name', 'custom'], role: 'last_name', expected: ['first_name', 'last_name'] },
	{ roles: ['ignored', 'custom'], role: 'ignored', expected: ['ignored', 'ignored'] },
] as const)('assigning $role next to $roles gives $expected', ({ roles, role, expected }) => {
	expect(assignRole([...roles], 1, role)).toEqual(expected);
});
