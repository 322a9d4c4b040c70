import type { Kysely } from 'kysely';
import type { Address, CoordinateSystem } from '../domain/addresses/address';
import type { BadgeUnlock } from '../domain/badges/badge';
import type { OwnCard } from '../domain/cards/ownCard';
import type { ChecklistState } from '../domain/checklist/checklist';
import type { EmergencyContact } from '../domain/emergency/emergencyContact';
import type { CheckIn } from '../domain/journey/checkIn';
import type { OrderLine } from '../domain/order/orderLine';
import type { Trip } from '../domain/trip/trip';

/** JSON text. */
type Json = string;

/** The tables of `user.db` after the last migration. Timestamps are milliseconds since the Unix epoch. */
export interface UserSchema {
  trip: Omit<Trip, 'allergenIds'> & { id: 1; allergenIds: Json; createdAt: number };
  preference: { key: string; value: Json };
  checklistState: ChecklistState;
  menuScan: { id: string; createdAt: number };
  menuScanPage: {
    scanId: string;
    pageIndex: number;
    photoFileName: string | null;
    width: number;
    height: number;
    lines: Json;
  };
  ownCard: OwnCard;
  address: Omit<Address, 'coordinates'> & {
    lat: number | null;
    lng: number | null;
    coordinateSystem: CoordinateSystem | null;
  };
  emergencyContact: EmergencyContact;
  orderLine: Omit<OrderLine, 'ingredientIds' | 'price'> & { ingredientIds: Json; price: Json };
  liveSnapshot: { cityId: string; info: Json; fetchedAt: number };
  checkIn: Omit<CheckIn, 'photoFileNames'> & { photoFileNames: Json };
  badgeUnlock: BadgeUnlock;
}

export type UserDatabase = Kysely<UserSchema>;
