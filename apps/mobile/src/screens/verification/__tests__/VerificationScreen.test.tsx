import { addTestRecord } from '@tallyseal/dev/api-stand-in/routes/results';
import { buildTestRecord, type TestRecord } from '@tallyseal/protocol/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { languageSelected } from '../../../store/language-slice';
import { type Receipt, receiptConfirmed } from '../../../store/receipts-slice';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';

let record: TestRecord;

beforeEach(async () => {
	record = await buildTestRecord({ votes: [[['Ann Lee']], [['Ann Lee']]] });
});

async function openVerification(storedReceipt?: Partial<Receipt>) {
	const device = await createTestDevice();
	const electionId = addTestRecord(device.standIn, record);
	const { store } = await renderApp(device.services);
	if (storedReceipt) {
		const { configSeal, configuration } = record.election;
		const receipt = {
			...configuration,
			electionTitle: configuration.title,
			configSeal,
			receiptHash: record.receiptHashes[0]!,
			isCounted: false,
			...storedReceipt,
		};
		act(() => void store.dispatch(receiptConfirmed(receipt)));
	}
	navigateTo('Verification', { electionId });
	return { ...device, store };
}

function findHeading(name: string) {
	return screen.findByRole('heading', { name });
}

test('leads from the verdict to the recounted totals', async () => {
	await openVerification();
	await findHeading('Fully verified');

	fireEvent.press(screen.getByRole('button', { name: /Recounted totals/ }));

	expect(await screen.findByLabelText('Ann Lee, 2 votes, Elected')).toBeOnTheScreen();
});

test('the recounted totals follow a change of language', async () => {
	const { store } = await openVerification();
	await findHeading('Fully verified');
	fireEvent.press(screen.getByRole('button', { name: /Recounted totals/ }));

	act(() => void store.dispatch(languageSelected('de')));

	expect(await screen.findByLabelText('Ann Lee, 2 Stimmen, Gewählt')).toBeOnTheScreen();
});

test('a mismatch can be shared as a report', async () => {
	const result = record.header.result!;
	result.tallyJson = result.tallyJson.replace('"votes":2', '"votes":1');
	const { services } = await openVerification();
	await findHeading('Mismatch');

	fireEvent.press(screen.getByRole('button', { name: 'Share this report' }));

	expect(services.sharing.shareText).toHaveBeenCalledWith(
		expect.stringContaining('Ann Lee (Chair): Published 1, Recounted 2'),
	);
});

test('says that the ballot cast on this phone was counted', async () => {
	await openVerification({});

	expect(await screen.findByText('Your ballot was counted.')).toBeOnTheScreen();
});

test('warns when the ballot cast on this phone is missing', async () => {
	await openVerification({ receiptHash: '0'.repeat(64) });

	expect(await screen.findByText(/is missing from the record/)).toBeOnTheScreen();
});

test('a configuration other than the one that this phone voted under is a mismatch', async () => {
	await openVerification({ configSeal: '0'.repeat(64) });

	expect(await findHeading('Mismatch')).toBeOnTheScreen();
	expect(screen.getByText(/differ from those on the ballot that you cast/)).toBeOnTheScreen();
});
