import type { FileSaver } from '../../../src/types/files';

export const browserFiles: FileSaver = {
  async save({ url, authorization, name }) {
    const reply = await fetch(url, { headers: { authorization } });
    if (!reply.ok) {
      return { status: reply.status, data: await reply.text() };
    }
    const href = URL.createObjectURL(await reply.blob());
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return { status: reply.status };
  },
};
