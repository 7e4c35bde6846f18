/**
 * Frees a picture's pixels, which the collector is slow to notice. Chromium keeps
 * a buffer that is only detached, but drops one that is sent to nobody.
 */
export function freePixels({ data }) {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [data.buffer]);
  port1.close();
  port2.close();
}
