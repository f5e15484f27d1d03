// The phone's own TextDecoder knows only UTF-8, and mail comes in every encoding.
export { TextDecoder } from '@exodus/bytes/encoding.js';
