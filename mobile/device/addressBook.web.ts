import type { AddressBook } from './addressBook';

export const readAddressBook = async (): Promise<AddressBook> => ({ access: 'unavailable' });
