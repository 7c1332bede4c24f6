import { ImportError } from './import-error';

/** Decodes UTF-8 without its byte-order mark. Throws `ImportError` on any invalid sequence. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError({ code: 'notUtf8' }, error);
  }
}
