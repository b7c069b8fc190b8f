import jsQR from 'jsqr';
import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

/** Renders the last page, which has the QR code, with Poppler's pdftoppm, as a PNG file's bytes. */
export function renderPdf(pdf: Buffer): Buffer {
	const info = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
	const pageCount = /^Pages: +(\d+)$/m.exec(info)![1]!;
	return execFileSync('pdftoppm', ['-png', '-r', '150', '-f', pageCount, '-singlefile', '-'], {
		input: pdf,
		maxBuffer: Infinity,
	});
}

export function decodeQrCode(png: Buffer): string {
	const { data, width, height } = PNG.sync.read(png);
	const code = jsQR(new Uint8ClampedArray(data), width, height);
	if (code === null) {
		throw new Error(`The ${width} × ${height} image holds no readable QR code`);
	}
	return code.data;
}
