import type { Printable } from '../../../device/pdf';
import { colors } from '../../../theme/theme';
import { markup } from './markup';

const cssText = (text: string) =>
  `"${text.replace(/[^\w -]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

/** A background, because it is the one thing that every print engine repeats on each page. */
function watermark(word: string, tileHeight: number) {
  const tile = markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 680 440"><text x="340" y="250" text-anchor="middle" transform="rotate(-24 340 220)" font-family="sans-serif" font-size="96" font-weight="700" fill="${colors.line}">${word}</text></svg>`;
  return `html { background: url("data:image/svg+xml,${encodeURIComponent(tile.text)}") top center / 100% ${tileHeight}pt repeat-y; }`;
}

export const stylesOf = ({ width, height, margin }: Printable['page'], caption: string, mark: string | null) => `
  @page {
    size: ${width}pt ${height}pt;
    margin: ${margin}pt;
    @bottom-left { content: ${cssText(caption)}; font: 8pt sans-serif; color: ${colors.quiet}; }
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${colors.quiet}; }
  }
  ${mark ? watermark(mark, height / 2 - margin) : ''}
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9.5pt/1.45 -apple-system, Roboto, 'Noto Sans', Arial, sans-serif; color: ${colors.ink}; }
  p { white-space: pre-wrap; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; line-height: 1.15; color: ${colors.brand}; }
  h2 { margin-bottom: 3pt; font-size: 8pt; letter-spacing: 0.04em; text-transform: uppercase; color: ${colors.brand}; break-after: avoid; }
  img { display: block; max-width: 170pt; max-height: 54pt; margin-bottom: 8pt; }
  table { border-collapse: collapse; }
  th { font-weight: inherit; text-align: left; }
  tr, .together, .totals, .signing { break-inside: avoid; }
  header, .parties { display: flex; justify-content: space-between; align-items: flex-start; gap: 28pt; }
  header { padding-bottom: 14pt; border-bottom: 2pt solid ${colors.brand}; }
  .title { flex: none; text-align: right; }
  .name { font-size: 12pt; font-weight: 700; }
  .strong { font-weight: 700; }
  .quiet { color: ${colors.quiet}; }
  .mark { font-weight: 700; color: ${colors.red}; }
  .parties { margin: 16pt 0 20pt; }
  .facts { flex: none; max-width: 50%; }
  .facts th { padding-right: 14pt; white-space: nowrap; vertical-align: top; color: ${colors.quiet}; }
  .facts td { text-align: right; }
  .lines { width: 100%; }
  .lines th { padding: 6pt; white-space: nowrap; font-weight: 700; color: ${colors['brand-deep']}; background: ${colors.tray}; }
  .lines td { padding: 5pt 6pt; vertical-align: top; border-bottom: 0.5pt solid ${colors.line}; }
  .lines .product { width: 100%; }
  .lines .figure, .totals td { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .totals { min-width: 45%; margin: 10pt 0 0 auto; }
  .totals th, .totals td { padding: 2pt 6pt; }
  .totals .total > * { padding: 6pt; font-size: 12pt; font-weight: 700; border-top: 1.5pt solid ${colors.brand}; }
  section { margin-top: 16pt; }
  .signing { margin-top: 24pt; }
  .signing div { display: flex; gap: 20pt; margin-top: 34pt; }
  .signing div p { flex: 1; padding-top: 3pt; border-top: 0.75pt solid ${colors.quiet}; color: ${colors.quiet}; }
`;
