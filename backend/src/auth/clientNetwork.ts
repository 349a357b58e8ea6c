import ipaddr from 'ipaddr.js';

/** Returns the rate-limit key of `ip`: an IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export const getClientNetwork = (ip = ''): string => {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.toNormalizedString().split(':', 4).join(':')
    : address.toString();
};
