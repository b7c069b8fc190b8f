import { addTestRecord } from '@tallyseal/dev/api-stand-in/routes/results';
import { formatVerifyCode } from '@tallyseal/protocol';
import { buildTestRecord } from '@tallyseal/protocol/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';

async function openScanner() {
	const { standIn, services } = await createTestDevice();
	const record = await buildTestRecord({ votes: [[['Ann Lee']]] });
	addTestRecord(standIn, record);
	await renderApp(services);
	navigateTo('ScanCertificate');
	return { services, verifyCode: record.header.result!.certificates[0]!.verifyCode };
}

async function pressButton(name: string) {
	fireEvent.press(await screen.findByRole('button', { name }));
}

async function scanText(text: string) {
	await pressButton('Scan with the camera');
	fireEvent.changeText(await screen.findByLabelText('QR code text'), text);
}

test('the camera is not requested before a tap', async () => {
	const { services } = await openScanner();

	await screen.findByRole('button', { name: 'Scan with the camera' });

	expect(services.scanner.requestPermission).not.toHaveBeenCalled();
});

test('the results hash in the QR code is compared with the record', async () => {
	const { services, verifyCode } = await openScanner();

	await scanText(`${services.serverUrl}/v/${verifyCode}#${'0'.repeat(64)}`);

	expect(await screen.findByRole('heading', { name: 'Mismatch' })).toBeOnTheScreen();
});

test.each([
	['WIFI:S:Office;;', /not the QR code of a Tallyseal certificate/],
	['https://example.org/c#ABCD1234WXYZ', /not the QR code of a Tallyseal certificate/],
	['https://other.example.org/v/ABCDE12345', /another server, other.example.org/],
])('the QR code %s is refused under the viewfinder', async (text, expected) => {
	await openScanner();

	await scanText(text);

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('with the camera denied, a typed code verifies', async () => {
	const { services, verifyCode } = await openScanner();
	services.scanner.requestPermission.mockResolvedValue('denied');
	await pressButton('Scan with the camera');
	await screen.findByText(/You can type the code instead/);

	fireEvent.changeText(screen.getByLabelText('Certificate code'), formatVerifyCode(verifyCode));
	await pressButton('Check certificate');

	expect(await screen.findByRole('heading', { name: 'Fully verified' })).toBeOnTheScreen();
});

test('a voting code is refused beside the field, so that it never reaches a URL', async () => {
	await openScanner();

	fireEvent.changeText(await screen.findByLabelText('Certificate code'), 'ABCD-1234-WXYZ');
	await pressButton('Check certificate');

	expect(
		await screen.findByText('A certificate code has 10 letters and digits.'),
	).toBeOnTheScreen();
});
