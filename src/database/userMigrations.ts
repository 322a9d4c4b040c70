/**
 * Migration N takes `user.db` from `user_version` N − 1 to N.
 * Append only: phones hold databases that the released migrations made.
 */
export const USER_MIGRATIONS: readonly (readonly string[])[] = [
  // 1
  [
    `create table trip (
      id integer primary key check (id = 1),
      type text not null,
      arrivalDate text,
      departureDate text,
      cityId text not null,
      nationality text,
      homeCurrency text not null,
      allergenIds text not null,
      dietId text,
      createdAt integer not null
    )`,
    `create table preference (key text primary key, value text not null)`,
    `create table checklistState (itemId text primary key, doneAt integer, notes text not null)`,
    `create table menuScan (id text primary key, createdAt integer not null)`,
    `create table menuScanPage (
      scanId text not null references menuScan (id) on delete cascade,
      pageIndex integer not null,
      photoFileName text,
      width integer not null,
      height integer not null,
      lines text not null,
      primary key (scanId, pageIndex)
    )`,
    `create table ownCard (id text primary key, zh text not null, en text not null, category text not null)`,
    `create table address (
      id text primary key,
      label text not null,
      type text not null,
      nameZh text not null,
      addressZh text not null,
      nameEn text not null,
      addressEn text not null,
      phone text not null,
      notes text not null,
      lat real,
      lng real,
      coordinateSystem text
    )`,
    `create table emergencyContact (
      id text primary key,
      kind text not null,
      name text not null,
      phone text not null,
      notes text not null
    )`,
    `create table orderLine (
      id text primary key,
      normalizedName text not null,
      nameZh text not null,
      nameEn text not null,
      matchType text not null,
      ingredientIds text not null,
      price text not null,
      quantity integer not null
    )`,
    `create table liveSnapshot (cityId text primary key, info text not null, fetchedAt integer not null)`,
    `create table checkIn (
      id text primary key,
      cityId text not null,
      date text not null,
      note text not null,
      photoFileNames text not null,
      unique (cityId, date)
    )`,
    `create table badgeUnlock (badgeId text primary key, unlockedAt integer not null, celebratedAt integer)`,
  ],
];
