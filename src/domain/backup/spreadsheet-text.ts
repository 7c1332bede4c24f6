// A spreadsheet evaluates a cell such as `=SUM(A1)`, and converts one such as `007`, `5 AM` or
// `May 5`. A leading apostrophe keeps it text. The patterns also match after apostrophes, so that a
// title such as `'=1` gets one more and is read back unchanged.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;
const VALUE_PATTERN = /^'*([\d\s.,:/%$€£¥()-]+([ap]m|e[+-]?\d+)?|true|false)$/i;
const DATE_PATTERN =
  /^'*(?=.*\d)[\d\s.,/-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s.,/-]*$/i;

function isInterpretedText(text: string): boolean {
  return [FORMULA_PATTERN, VALUE_PATTERN, DATE_PATTERN].some((pattern) => pattern.test(text));
}

export function escapeCellText(text: string): string {
  return isInterpretedText(text) ? `'${text}` : text;
}

export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && isInterpretedText(cell) ? cell.slice(1) : cell;
}
