// Font Awesome Free, CC BY 4.0. One import per icon, because Metro does not tree-shake.
import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faArrowRightToBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightToBracket';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { faAward } from '@fortawesome/free-solid-svg-icons/faAward';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCheckToSlot } from '@fortawesome/free-solid-svg-icons/faCheckToSlot';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFileInvoice } from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faGavel } from '@fortawesome/free-solid-svg-icons/faGavel';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSquarePollVertical } from '@fortawesome/free-solid-svg-icons/faSquarePollVertical';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
	'address-book': faAddressBook,
	'arrow-down': faArrowDown,
	'arrow-left': faArrowLeft,
	'arrow-right-from-bracket': faArrowRightFromBracket,
	'arrow-right-to-bracket': faArrowRightToBracket,
	'arrow-up': faArrowUp,
	'arrow-up-from-bracket': faArrowUpFromBracket,
	'arrows-up-down': faArrowsUpDown,
	award: faAward,
	ban: faBan,
	bell: faBell,
	building: faBuilding,
	'calendar-day': faCalendarDay,
	camera: faCamera,
	'chart-simple': faChartSimple,
	check: faCheck,
	'check-to-slot': faCheckToSlot,
	'chevron-down': faChevronDown,
	'chevron-right': faChevronRight,
	'chevron-up': faChevronUp,
	'circle-check': faCircleCheck,
	'circle-exclamation': faCircleExclamation,
	'circle-info': faCircleInfo,
	'circle-xmark': faCircleXmark,
	clock: faClock,
	clone: faClone,
	copy: faCopy,
	download: faDownload,
	envelope: faEnvelope,
	'envelope-open-text': faEnvelopeOpenText,
	eye: faEye,
	'eye-slash': faEyeSlash,
	'file-csv': faFileCsv,
	'file-import': faFileImport,
	'file-invoice': faFileInvoice,
	'file-lines': faFileLines,
	'file-pdf': faFilePdf,
	filter: faFilter,
	fingerprint: faFingerprint,
	gavel: faGavel,
	gear: faGear,
	globe: faGlobe,
	'hourglass-half': faHourglassHalf,
	image: faImage,
	key: faKey,
	keyboard: faKeyboard,
	link: faLink,
	'list-check': faListCheck,
	lock: faLock,
	'lock-open': faLockOpen,
	'magnifying-glass': faMagnifyingGlass,
	minus: faMinus,
	'mobile-screen': faMobileScreen,
	'paper-plane': faPaperPlane,
	paste: faPaste,
	pen: faPen,
	'plug-circle-xmark': faPlugCircleXmark,
	plus: faPlus,
	qrcode: faQrcode,
	receipt: faReceipt,
	reply: faReply,
	'rotate-right': faRotateRight,
	'scale-balanced': faScaleBalanced,
	'shield-halved': faShieldHalved,
	'square-poll-vertical': faSquarePollVertical,
	tag: faTag,
	trash: faTrash,
	'triangle-exclamation': faTriangleExclamation,
	user: faUser,
	'user-check': faUserCheck,
	'user-minus': faUserMinus,
	'user-plus': faUserPlus,
	users: faUsers,
	xmark: faXmark,
};

export type IconName = keyof typeof ICONS;
