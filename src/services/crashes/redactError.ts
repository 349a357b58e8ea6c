const URL_PATTERN = /\b[a-z][a-z\d+.-]{0,20}:\/\/\S+|\/media\/\S+/gi;
const EMAIL_PATTERN = /[^\s@]{1,64}(@|%40)[^\s@]+/g;
const BEARER_OR_JWT_PATTERN = /\bBearer \S+|\beyJ[\w.-]+/g;
// 32 or more base64 or hex characters. The lookahead for a digit spares long identifiers.
const OPAQUE_TOKEN_PATTERN = /(?=[\w+/=.-]{0,64}\d)[\w+/=.-]{32,}/g;
const STACK_FRAME_PATTERN = /^\s+at .*$/gm;

const redactText = (text: string): string =>
  text
    .replace(URL_PATTERN, '<url>')
    .replace(EMAIL_PATTERN, '<email>')
    .replace(BEARER_OR_JWT_PATTERN, '<token>')
    .replace(OPAQUE_TOKEN_PATTERN, '<token>');

/**
 * Copies only the `name`, `message` and stack frames of `thrown`, with URLs,
 * e-mail addresses and tokens removed from `message`.
 */
export const redactError = (thrown: unknown): Error => {
  const source = thrown instanceof Error ? thrown : new Error(String(thrown));
  const stackWithoutMessage = source.stack?.replace(source.message, '');
  const frames = stackWithoutMessage?.match(STACK_FRAME_PATTERN) ?? [];

  const redacted = new Error(redactText(source.message));
  redacted.name = source.name;
  redacted.stack = [String(redacted), ...frames].join('\n');
  return redacted;
};
