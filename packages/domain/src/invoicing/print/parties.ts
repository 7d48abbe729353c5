import { friendlyFormatIBAN } from 'ibantools';
import { countryName } from '../../locale/country-name';
import { present } from '../../locale/present';
import type { Snapshot } from '../snapshot';
import type { Voice } from './voice';

type Party = Pick<Snapshot['buyer'], 'street' | 'postcode' | 'city' | 'country'>;

const POSTCODE_AFTER_TOWN = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'ZA', 'IN'];

export function placeOf({ street, postcode, city, country }: Party): string[] {
  const town = POSTCODE_AFTER_TOWN.includes(country) ? present(city, postcode) : present(postcode, city);
  return present(street, town.join(' '));
}

export function addressOf({ buyer, seller, language }: Snapshot): string[] {
  const country = buyer.country !== seller.country && countryName(buyer.country, language).toUpperCase();
  return present(buyer.name, buyer.contactName, ...placeOf(buyer), country);
}

export const accountOf = ({ iban, bic }: Snapshot['seller']): string[] =>
  present(iban && `IBAN ${friendlyFormatIBAN(iban)}`, iban && bic && `BIC ${bic}`);

export function footerOf({ seller }: Pick<Snapshot, 'seller'>, { words }: Voice): string[][] {
  const labelled = (label: string, value: string | null) => value && `${label} ${value}`;
  const register = present(
    labelled(words.seat, seller.registeredSeat),
    labelled(seller.registerCourt || words.registerNumber, seller.registerNumber),
    labelled(words.directors, seller.directors),
  );
  return [
    [seller.name, ...placeOf(seller), ...present(labelled(words.phone, seller.phone))],
    present(
      seller.email,
      seller.website,
      labelled(words.taxNumber, seller.taxNumber),
      labelled(words.vatId, seller.vatId),
    ),
    present(seller.bankName, ...accountOf(seller)),
    seller.legalForm === 'registered' ? register : [],
  ].filter((column) => column.length > 0);
}
