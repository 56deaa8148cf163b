import type { Printable } from './pdf';

const FRAME_ID = 'printed-document';

/** Opens the browser's print dialog on the document, from a frame that runs no scripts. */
export async function sharePdf({ html, name }: Printable) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    inert: true,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  // "Save as PDF" names the file after the outer page.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.addEventListener('afterprint', () => (document.title = title));
  frame.contentWindow?.print();
}
