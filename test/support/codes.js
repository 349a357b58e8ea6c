/** The code in the newest mail or text to an address. */
export const codeSentTo = async (client, address) => {
  const { body } = await client.get(
    `/dev/inbox?to=${encodeURIComponent(address)}`,
  );
  return body.items[0]?.text.match(/\b\d{6}\b/)[0];
};
