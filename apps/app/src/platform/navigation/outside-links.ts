import { Platform } from 'react-native';

const MAP_SEARCH = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

export const mapHref = (address: string): string => MAP_SEARCH + encodeURIComponent(address);

// The zero in `+49 (0)221` is not dialled.
export const phoneHref = (phone: string): string =>
  `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;

// An address may hold `?` or `&`, which would otherwise add headers to the mail.
export const mailHref = (email: string): string => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
