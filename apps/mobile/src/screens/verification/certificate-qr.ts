import { parseAppLink } from '@tallyseal/api';
import type { VerificationTarget } from '@tallyseal/verification';

export type ScannedCode =
	| { kind: 'target'; target: VerificationTarget }
	| { kind: 'otherServer'; host: string }
	| { kind: 'foreign' };

function getHost(url: string): string {
	return url.trim().split(/[/?#]/)[2]?.toLowerCase() ?? '';
}

/** Reads the QR code of a certificate or of an officer's report. */
export function readCertificateQr(text: string, serverUrl: string): ScannedCode {
	const link = parseAppLink(text);
	if (link?.kind !== 'certificate' && link?.kind !== 'result') {
		return { kind: 'foreign' };
	}
	const host = getHost(text);
	if (host !== getHost(serverUrl)) {
		return { kind: 'otherServer', host };
	}
	const { kind: _kind, ...target } = link;
	return { kind: 'target', target };
}
