import type { Markup } from './html';
import { A4 } from './paper';

/** Black and grey on white, without backgrounds, which printers drop. */
const RULES = `
  @page {
    size: A4;
    margin: ${A4.margin}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }
  }
  @media screen { body { max-width: ${A4.width - 2 * A4.margin}pt; padding: 24pt; } }
  html { -webkit-text-size-adjust: none; }
  body { margin: 0 auto; color: black; font: 9pt/1.35 Helvetica, Roboto, Arial, sans-serif; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 17pt; }
  h2 { margin: 11pt 0 3pt; font-size: 10pt; white-space: nowrap; }
  header { padding-bottom: 6pt; border-bottom: 1.5pt solid; overflow-wrap: anywhere; }
  footer { margin-top: 11pt; }
  small, footer { color: dimgray; font-size: 8pt; }
  table { width: 100%; border-collapse: collapse; }
  tr, .extras { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 1.5pt 8pt 1.5pt 0; text-align: left; vertical-align: baseline; white-space: nowrap; }
  th:last-child, td:last-child { padding-right: 0; }
  thead th { border-bottom: 0.75pt solid; font-size: 8pt; }
  tbody, .ruled tr { border-bottom: 0.5pt solid silver; }
  .ruled td { vertical-align: middle; }
  .spread { margin-top: 6pt; }
  .answer { margin-top: 10pt; font-size: 12pt; font-weight: bold; }
  .pair { display: flex; justify-content: space-between; align-items: baseline; gap: 20pt; }
  .pair > section { flex: 1; }
  .pair > section.wide { flex: 1.4; }
  .large { font-size: 12pt; font-weight: bold; }
  .number { text-align: right; }
  .strong { font-weight: bold; }
  .bar { display: inline-block; border-top: 6pt solid; }
  .prose { width: 100%; white-space: normal; overflow-wrap: anywhere; }
  .note { font-style: italic; font-weight: normal; white-space: pre-wrap; }
  .sheet { break-before: page; page-break-before: always; }
  .sheet :is(th, td):not(:last-child) { padding-right: 12pt; }
  .chart { display: block; width: 100%; font-size: 10px; }
`;

export const STYLESHEET: Markup = { source: `<style>${RULES}</style>` };
