import type { LocalFile } from '../../apps/mobile/src/services';

/** Appends a file with a `data:` or `blob:` URI to a standard `FormData`, as Node and browsers have. */
export async function appendToFormData(
	formData: FormData,
	fieldName: string,
	file: LocalFile,
): Promise<void> {
	const response = await fetch(file.uri);
	const options = { type: file.mimeType, lastModified: Date.now() };
	formData.append(fieldName, new File([await response.blob()], file.name, options));
}
