import { FIGURE_WIDTH } from '../../analysis/present/figure';
import type { Markup } from './markup';
import { PRINT, SANS, STAMP_COLOUR } from './svg';

const { ink, muted, line, action } = PRINT;
const TINT = '#f1f4ee';

/** All but letters and digits go in by their number, so nothing can end the string or the style sheet. */
const cssString = (text: string): string =>
  `"${text.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

/** `head` and `foot` stand on every printed page. */
export function styleSheet(head: string, foot: string): Markup {
  return {
    markup: `
@page {
  size: A4; margin: 17mm 17.5mm 18mm;
  @top-center { content: ${cssString(head)}; font: 700 8pt ${SANS}; letter-spacing: .14em; color: ${STAMP_COLOUR} }
  @bottom-left { content: ${cssString(`${foot} · Bird survey report`)}; font: 8pt ${SANS}; color: ${muted} }
  @bottom-right { content: counter(page) " of " counter(pages); white-space: nowrap; font: 8pt ${SANS}; color: ${muted} }
}
* { box-sizing: border-box }
html { color-scheme: light; print-color-adjust: exact; -webkit-print-color-adjust: exact }
body { margin: 0 auto; font: 13px/1.5 ${SANS}; color: ${ink}; background: #fff; overflow-wrap: break-word }
h1, h2, h3, .key dd, .headline strong { font-family: Charter, Georgia, 'Liberation Serif', serif; line-height: 1.15 }
h1 { margin: 10px 0 6px; font-size: 50px; letter-spacing: -.01em }
h1.lengthy { font-size: 30px }
h2 { margin: 34px 0 14px; padding-bottom: 7px; border-bottom: 2px solid ${action}; font-size: 25px }
h2 span, nav span { display: inline-block; min-width: 1.3em; color: ${action} }
h3 { margin: 22px 0 8px; font-size: 18px }
.check { margin: 12px 0 2px; font: 700 12px ${SANS} }
h2, h2 + p, h3, caption { break-after: avoid }
.species { display: flex; flex-wrap: wrap; gap: 0 8px; align-items: baseline; font-size: 20px }
.species i { font-size: 15px; font-weight: 400; color: ${muted} }
.species span { margin-left: auto; font: 700 12px ${SANS}; color: ${action} }
p { margin: 0 0 9px; break-inside: avoid }
a { color: inherit; text-decoration: none }

header { padding-top: 90px; border-top: 10px solid ${action} }
.kind { font-weight: 700; letter-spacing: .14em; text-transform: uppercase; color: ${action} }
.site { font-size: 19px; color: ${muted} }
.facts { display: grid; grid-template-columns: max-content minmax(0, 1fr); gap: 3px 22px; margin: 26px 0 }
dt { color: ${muted} }
dd { margin: 0 }
.key { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 12px 24px; margin: 30px 0; padding: 16px 0; border: solid ${line}; border-width: 1px 0 }
.key div { display: flex; flex-direction: column-reverse }
.key dd { font-size: 32px; font-weight: 700; color: ${action} }
.notice { padding: 10px 14px; background: ${TINT} }
.urgent { background: #fbeeec }
.urgent b { color: ${STAMP_COLOUR} }
nav { margin-top: 30px; columns: 2; column-gap: 28px }
nav a { display: block; padding: 6px 0; border-bottom: 1px solid ${line}; break-inside: avoid }
nav span { min-width: 1.8em; font-weight: 700 }

.table { margin: 14px 0 18px }
.whole, figure, tr, li { break-inside: avoid }
table { width: 100%; border-collapse: collapse; font-size: 11.5px; line-height: 15px; font-variant-numeric: tabular-nums }
caption, figcaption { font-size: 11.5px; line-height: 1.35; font-weight: 700; text-align: left }
caption { padding-bottom: 5px }
caption b, figcaption b { margin-right: 3px; color: ${action} }
th, td { padding: 3px 7px; text-align: left; vertical-align: top; border-bottom: 1px solid #e3e7e1 }
th { vertical-align: bottom; border-top: 1px solid ${ink}; border-bottom-color: ${muted}; color: ${muted}; font-size: 10.5px }
.long { overflow-wrap: anywhere }
.n { text-align: right }
td.n { white-space: nowrap }
.total { background: ${TINT}; font-weight: 700 }
.note, figcaption span { font-size: 10.5px; font-weight: 400; color: ${muted} }
.note { margin: 5px 0 0; line-height: 14px; break-before: avoid }
.small table { font-size: 10px; line-height: 13px }
.small td, .small th { padding: 2px 5px; font-size: inherit }
.estimate td.n { white-space: normal }
.estimate .table { margin: 0 0 10px }
.estimate caption { font-size: 10.5px }
.checklist td:nth-child(2) { font-style: italic }
.log td:first-child { white-space: nowrap }
.working { break-inside: avoid }
.working table { table-layout: fixed }
.working td, .working th { padding-block: 1px }
.working th:nth-child(-n + 2) { width: 21% }

figure { margin: 12px 0 }
article .table { margin: 6px 0 10px }
.pair .table { margin-top: 0 }
svg { display: block; max-width: 100%; height: auto }
figcaption { margin-top: 5px }
.pair { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr)); gap: 0 20px; align-items: start }
.pair figure { margin: 0 0 12px }
.pair figcaption { font-size: 10.5px }
svg[width='${FIGURE_WIDTH}'] { width: 275px }
.headline { padding: 10px 14px; background: ${TINT} }
.headline strong { margin-right: 4px; font-size: 28px; color: ${action} }
.headline small { display: block; font-size: 11.5px; color: ${muted} }
ul { margin: 8px 0; padding-left: 18px; font-size: 11.5px }
.checks { margin-top: 0 }
tr:nth-child(-n + 3), tr + tr:last-child { break-before: avoid }
.withheld { padding: 7px 12px; border: 1px dashed ${muted}; font-size: 11.5px; color: ${muted} }

@media print { header { break-after: page } .page { break-before: page } .page h2, header + main section:first-child h2 { margin-top: 0 } }
@media screen { html { background: #e6eae3 } body { max-width: 780px; padding: 40px min(60px, 4.5vw) 80px } .table { overflow-x: auto } header { padding-top: 40px } }
`,
  };
}
