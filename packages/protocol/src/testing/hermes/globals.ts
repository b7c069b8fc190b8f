/** What the phone provides and the command-line VM lacks. */

class Utf8Encoder {
	encode(text: string): Uint8Array {
		const binaryString = unescape(encodeURIComponent(text));
		const bytes = new Uint8Array(binaryString.length);
		for (let index = 0; index < bytes.length; index++)
			bytes[index] = binaryString.charCodeAt(index);
		return bytes;
	}
}

/** Not secure: the VM has no source of entropy, and only tests and benchmarks run in it. */
function getRandomValues(bytes: Uint8Array): Uint8Array {
	for (let index = 0; index < bytes.length; index++) bytes[index] = Math.random() * 256;
	return bytes;
}

Object.assign(globalThis, { TextEncoder: Utf8Encoder, crypto: { getRandomValues } });
