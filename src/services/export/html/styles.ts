import {lightColors as colors} from '../../../utils/colors';
import {markup} from './markup';

export const STYLES = markup`<style>
  @page {
    size: A4;
    margin: 12mm;
    /* A margin box replaces the date and title that Chromium would print there. */
    @top-center { content: ''; }
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px sans-serif; color: ${colors.quiet}; }
  }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 11px/15px -apple-system, Roboto, 'Segoe UI', 'Noto Sans', sans-serif; color: ${colors.text}; }
  bdi { overflow-wrap: anywhere; }
  small { font-size: 10px; font-weight: 400; color: ${colors.quiet}; }

  header { display: flex; align-items: center; justify-content: space-between; gap: 24px; padding: 16px 22px; border-radius: 20px; background: ${colors.header}; color: ${colors.onHeader}; }
  header i { font-size: 22px; font-weight: 700; }
  header i span { color: ${colors.accent}; }
  h1 { margin: 0; font-size: 18px; line-height: 24px; text-align: right; }
  h2 { margin: 16px 0 4px; font-size: 14px; line-height: 20px; break-after: avoid; }
  .about { margin: 10px 0 12px; color: ${colors.quiet}; }
  .warning { margin: 0 0 12px; font-weight: 600; color: ${colors.danger}; }
  .note { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }

  .tiles { display: flex; gap: 6px; }
  .tiles div { flex: 1; padding: 9px 6px; border: 1.5px solid transparent; border-radius: 10px; background: ${colors.inset}; color: ${colors.quiet}; text-align: center; white-space: nowrap; }
  .tiles div:first-child { border-color: ${colors.accent}; background: ${colors.tint}; }
  .tiles b { display: block; font-size: 17px; line-height: 24px; color: ${colors.text}; }

  svg { display: block; width: 100%; }
  path { fill: none; stroke-linejoin: round; }
  path.grid { stroke: ${colors.line}; }
  path.lap { fill: ${colors.accent}; }
  path.fastest { fill: ${colors.indigo}; }
  path.excluded { stroke: ${colors.outline}; stroke-width: 1.2; stroke-dasharray: 3 2; }
  path.range { fill: ${colors.accent}; opacity: 0.25; }
  path.trend { stroke: ${colors.accent}; stroke-width: 1.5; }
  text { fill: ${colors.text}; }
  text.axis, text.excluded { fill: ${colors.quiet}; }
  text.fastest { font-weight: 700; }
  .key { float: right; margin-left: 12px; }
  .key::before { content: ''; display: inline-block; box-sizing: border-box; width: 9px; height: 9px; margin-right: 4px; border-radius: 2px; }
  .key.fastest::before { background: ${colors.indigo}; }
  .key.excluded::before { border: 1px dashed ${colors.outline}; }

  .page { page-break-before: always; }
  .page h2 { margin-top: 0; }
  table { width: 100%; table-layout: fixed; border-spacing: 0; font-variant-numeric: tabular-nums; }
  tr { page-break-inside: avoid; }
  th, td { padding: 3px 8px 3px 0; font-weight: inherit; text-align: right; vertical-align: top; white-space: nowrap; }
  th:first-child { width: 30%; padding-left: 8px; border-radius: 8px 0 0 8px; text-align: left; white-space: normal; }
  th:nth-child(2) { width: 7%; }
  td:last-child { border-radius: 0 8px 8px 0; }
  thead th { font-size: 10px; font-weight: 600; }
  thead small { display: block; }
  tbody tr:nth-child(odd) > * { background: ${colors.inset}; }
  tbody tr.best > * { background: ${colors.tint}; font-weight: 700; }
  .rank + bdi { display: inline-block; max-width: calc(100% - 30px); vertical-align: top; }
  .rank { display: inline-block; min-width: 20px; margin-right: 2px; vertical-align: top; border-radius: 8px; background: ${colors.line}; font-size: 9px; font-weight: 700; text-align: center; }
  .best .rank { background: ${colors.amber}; }
</style>`;
