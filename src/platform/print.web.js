const FRAME_ID = 'printout';

/**
 * On the web expo-print prints the page itself, so the document goes in a frame of its own.
 * The frame stays until the next one, as some browsers return before they have printed.
 * @type {typeof import('./print').printHtml}
 */
export async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.inert = true;
  frame.title = 'Printout';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
