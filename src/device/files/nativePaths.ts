export { pathOfUri, uriOfPath } from './tempFiles';
