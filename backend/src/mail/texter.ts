import axios from 'axios';

export interface Texter {
  send(message: { to: string; text: string }): Promise<void>;
}

/** Posts each text as JSON to the operator's SMS gateway. */
export const createHttpTexter = (url: string, key?: string): Texter => ({
  async send(message) {
    await axios.post(url, message, {
      timeout: 8000,
      headers: { Authorization: key && `Bearer ${key}` },
    });
  },
});
