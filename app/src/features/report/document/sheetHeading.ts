import { html } from './html';
import type { Wording } from './wording';

/** It names the person, so that a loose sheet finds its way back to the right file. */
export const sheetHeading = (title: string, { person }: Wording) => html`
  <div class="pair">
    <h2>${title}</h2>
    <span class="prose number">${person}</span>
  </div>
`;
