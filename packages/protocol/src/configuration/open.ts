import { assertSameValue, UnreadableError } from '../errors';
import { assertSupportedVersion, parseDocument, parseJson } from '../schemas';
import { computeConfigSeal, toCanonicalJson } from '../seals';
import type { SealedConfiguration } from '../types/configuration';
import { ConfigurationSchema } from './schema';

const DOCUMENT_NAME = 'configurationJson';

/**
 * Checks `configurationJson` against `configSeal` and parses it.
 * @throws MismatchError if the seal differs, UnreadableError if the text is not a configuration.
 */
export function openConfiguration(
	configurationJson: string,
	configSeal: string,
): SealedConfiguration {
	assertSameValue('config_seal', 'configSeal', configSeal, computeConfigSeal(configurationJson));
	const document = parseJson(configurationJson, DOCUMENT_NAME);
	assertSupportedVersion(document, DOCUMENT_NAME);
	const configuration = parseDocument(ConfigurationSchema, document, DOCUMENT_NAME);
	// Text with a repeated key could mean different things to different JSON parsers.
	if (toCanonicalJson(configuration) !== configurationJson) {
		throw new UnreadableError('malformed', `${DOCUMENT_NAME} is not canonical JSON`);
	}
	return { configuration, configSeal };
}
