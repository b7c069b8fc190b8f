import { QR_COLORS } from '@tallyseal/theme';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';

// ISO/IEC 18004 asks for a margin of four modules.
const MARGIN_MODULE_COUNT = 4;

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
	return (
		<QRCodeSVG
			className="qr-code"
			value={text}
			aria-label={label}
			level="M"
			marginSize={MARGIN_MODULE_COUNT}
			fgColor={QR_COLORS.foreground}
			bgColor={QR_COLORS.background}
		/>
	);
}
