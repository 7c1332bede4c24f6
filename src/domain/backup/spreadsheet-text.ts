// A spreadsheet evaluates a cell such as `=SUM(A1)`, and converts one such as `16:8` or `007`. A
// leading apostrophe keeps it text. The pattern also matches after apostrophes, so that a title
// such as `'=1` gets one more and is read back unchanged.
const INTERPRETED_TEXT_PATTERN = /^'*([=+\-@＝＋－＠]|[\d\s.,:/%-]+$)/;

export function escapeCellText(text: string): string {
  return INTERPRETED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && INTERPRETED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
