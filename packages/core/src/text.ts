/** Lower case without Latin accents, with full-width forms made plain. Kana keep their voicing marks. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe');
}

/** `foldText` without spacing or punctuation: two spellings of one name give the same key. */
export function textKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}
