import type { Shell } from '@abt/app/src/shell';

const PRINT_BUTTON = `
  <button onclick="print()" autofocus>Print or save as PDF</button>
  <style>
    button { position: fixed; top: 12px; right: 12px; padding: 10px 16px; }
    @media print { button { display: none; } }
  </style>`;

/** Opens the document in a tab of its own, for the browser to print. */
export const printDocument: Shell['sharePdf'] = ({ html }) => {
  const url = URL.createObjectURL(new Blob([html, PRINT_BUTTON], { type: 'text/html' }));
  return window.open(url)
    ? Promise.resolve()
    : Promise.reject(new Error('The browser blocked the report’s tab'));
};
