import type { Paper } from '../../types/dependencies/care';
import type { Markup } from './html';

/** Black, gray and rules only: printers drop backgrounds, and faxes drop color. */
const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; background: white; }
body { padding: 0 1pt; font: 9.5pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: black; overflow-wrap: anywhere; }
bdi { white-space: pre-wrap; }
h1 { font-size: 19pt; line-height: 1.15; }
h2 { font-size: 11.5pt; margin-bottom: 4pt; padding-bottom: 2pt; border-bottom: 1.2pt solid black; break-after: avoid; }
h3 { font-size: 9.5pt; margin-top: 6pt; break-after: avoid; }
header .period { font-size: 11pt; margin-top: 2pt; }
section, footer, .highlights { margin-top: 14pt; }
.detail, thead th { font-size: 8.5pt; font-weight: normal; color: #444; }
.lead { margin-bottom: 3pt; }
.lead, .legend { break-after: avoid; }
.item { display: inline-block; margin-right: 6pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { break-after: avoid; }
tr { break-inside: avoid; }
th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
tbody tr + tr, thead + tbody tr { border-top: 0.5pt solid #aaa; }
ol { list-style: none; }
li { display: flex; gap: 6pt; break-inside: avoid; }
li > bdi { min-width: 0; }
.box { flex: none; width: 1em; height: 1em; margin-top: 0.17em; border: 0.8pt solid black; border-radius: 2pt; line-height: 0.85; text-align: center; }
.questions section { padding: 9pt 12pt; border: 1.5pt solid black; border-radius: 6pt; }
.questions h2 { margin: 0; padding: 0; border: 0; font-size: 13pt; }
.questions li { margin-top: 4pt; font-size: 11pt; }
.highlights { display: flex; flex-wrap: wrap; gap: 6pt; break-inside: avoid; }
.highlights > div { flex: 1 1 auto; max-width: 50%; padding: 5pt 7pt; border: 0.5pt solid #777; border-radius: 4pt; }
.highlights .detail { max-width: 75pt; }
.highlights strong { display: block; font-size: 11.5pt; }
.timeline { margin-top: 8pt; break-inside: avoid; }
.timeline th, .timeline td { padding: 2pt 0; border: 0.5pt solid #aaa; font-size: 7pt; text-align: center; vertical-align: middle; }
.timeline.month th, .timeline.month td { font-size: 8pt; }
.timeline tr > :first-child { width: 19%; padding: 2pt 4pt; font-size: 8pt; font-weight: normal; text-align: left; }
.timeline thead tr > :first-child { font-weight: bold; color: black; }
@media screen {
  body { padding: 12pt; }
  tbody th { overflow-wrap: break-word; }
  table { table-layout: auto; }
  .timeline { overflow-x: auto; }
  .timeline table { min-width: 500pt; table-layout: fixed; }
}`;

/** An engine without page margin boxes ignores this. */
const PAGE_NUMBER = "@bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }";

export const renderStyles = ({ margin }: Paper): Markup => ({
  markup: `<style>@page { margin: ${margin}pt; ${PAGE_NUMBER} }${STYLES}</style>`,
});
