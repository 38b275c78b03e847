export const DEMO_PASSWORD = 'shiftwire-demo';

export type EcosystemKey = 'line3' | 'paintShop' | 'utilities';

export type BotKey = 'press' | 'oven' | 'conveyor' | 'compressor' | 'booth' | 'boiler';
export type PersonKey = keyof typeof demoPeople;

export interface DemoPerson {
  userId: string;
  displayName: string;
  profile: string;
  roles: Partial<Record<EcosystemKey, 'operator' | 'supervisor' | 'admin'>>;
}

export const demoPeople = {
  maya: {
    userId: 'm.okafor',
    displayName: 'Maya Okafor',
    profile: 'Maintenance lead',
    roles: { line3: 'admin', paintShop: 'supervisor', utilities: 'operator' },
  },
  lena: {
    userId: 'l.brandt',
    displayName: 'Lena Brandt',
    profile: 'Shift lead',
    roles: { line3: 'supervisor', utilities: 'supervisor' },
  },
  jonas: {
    userId: 'j.weber',
    displayName: 'Jonas Weber',
    profile: 'Press operator',
    roles: { line3: 'operator' },
  },
  priya: {
    userId: 'p.nair',
    displayName: 'Priya Nair',
    profile: 'Quality inspector',
    roles: { line3: 'operator', paintShop: 'operator' },
  },
  tomas: {
    userId: 't.silva',
    displayName: 'Tomás Silva',
    profile: 'Mechanic',
    roles: { line3: 'operator', utilities: 'operator' },
  },
  aylin: {
    userId: 'a.demir',
    displayName: 'Aylin Demir',
    profile: 'Painter',
    roles: { paintShop: 'operator' },
  },
  henrik: {
    userId: 'h.larsen',
    displayName: 'Henrik Larsen',
    profile: 'Plant manager',
    roles: { paintShop: 'admin', utilities: 'admin' },
  },
} satisfies Record<string, DemoPerson>;
