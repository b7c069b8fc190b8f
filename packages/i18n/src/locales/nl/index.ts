import cities from '../../cldr/cities/nl.json';
import account from './account.json';
import audit from './audit.json';
import billing from './billing.json';
import board from './board.json';
import common from './common.json';
import consoleStrings from './console.json';
import deliveries from './deliveries.json';
import directory from './directory.json';
import documents from './documents.json';
import editor from './editor.json';
import formats from './formats.json';
import navigation from './navigation.json';
import polls from './polls.json';
import registration from './registration.json';
import results from './results.json';
import verification from './verification.json';
import voting from './voting.json';
import web from './web.json';
import writeIns from './write-ins.json';

export const nl = {
	account,
	audit,
	billing,
	board,
	cities,
	common,
	console: consoleStrings,
	deliveries,
	directory,
	documents,
	editor,
	formats,
	navigation,
	polls,
	registration,
	results,
	verification,
	voting,
	web,
	writeIns,
};
