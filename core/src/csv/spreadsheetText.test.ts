import { expect, test } from 'vitest';
import { escapeText, unescapeText } from './spreadsheetText';

test.each([
  ['=A1', "'=A1"],
  ['+A1', "'+A1"],
  ['-A1', "'-A1"],
  ['@A1', "'@A1"],
])('escapes the formula %s as %s', (text, expectedCell) => {
  expect(escapeText(text)).toBe(expectedCell);
});

test('restores text that starts with its own apostrophe', () => {
  expect(unescapeText(escapeText("'=A1"))).toBe("'=A1");
});

test.each(["'90s", 'A-list', "A-list's"])('does not unescape %s, which is not escaped', (cell) => {
  expect(unescapeText(cell)).toBe(cell);
});
