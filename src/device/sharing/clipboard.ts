export { copyText } from './share';
