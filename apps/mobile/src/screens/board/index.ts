export { BoardTaskBanner } from './BoardTaskBanner';
export { BoardRow } from './organiser/BoardRow';
export { BoardSection } from './organiser/BoardSection';
