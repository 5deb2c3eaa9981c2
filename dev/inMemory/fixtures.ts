import type {
  Alarm,
  BankRate,
  DayHours,
  Instrument,
  InstrumentUnit,
  MarketRate,
  OwnerShop,
  Poll,
  RatePoint,
  Shop,
  ShopQuote,
  SignInResult,
  SpikeSubscription,
  User,
} from '../../src/api/generated';

/** A Friday, 12:30 in Istanbul. */
export const NOW = Date.parse('2025-01-10T09:30:00Z');

export function createTimestamp(minutesAgo = 0): string {
  return new Date(NOW - minutesAgo * 60_000).toISOString();
}

function createInstrument(
  code: string,
  nameTr: string,
  nameEn: string,
  unit: InstrumentUnit,
): Instrument {
  const isCurrency = unit === 'unit';
  return {
    code,
    nameTr,
    nameEn,
    unit,
    kind: isCurrency ? 'currency' : 'gold',
    order: 0,
    weightGrams: null,
    karat: isCurrency ? null : 22,
  };
}

export const INSTRUMENTS = {
  USD: createInstrument('USD', 'ABD Doları', 'US Dollar', 'unit'),
  EUR: createInstrument('EUR', 'Euro', 'Euro', 'unit'),
  GRAM_GOLD: createInstrument('GRAM_GOLD', 'Gram Altın', 'Gram Gold', 'gram'),
  QUARTER_GOLD: createInstrument('QUARTER_GOLD', 'Çeyrek Altın', 'Quarter Gold', 'piece'),
  BRACELET_22K: createInstrument('BRACELET_22K', '22 Ayar Bilezik', '22K Bracelet', 'gram'),
  OUNCE_GOLD: createInstrument('OUNCE_GOLD', 'Ons Altın', 'Gold Ounce', 'ounce'),
};

export function createRate(overrides: Partial<MarketRate> = {}): MarketRate {
  return {
    instrumentCode: 'USD',
    buy: 34.05,
    sell: 34.12,
    prevClose: 33.9,
    changePct: 0.65,
    updatedAt: createTimestamp(),
    ...overrides,
  };
}

export function createHours(open: string, close: string, closedDays: number[] = []): DayHours[] {
  return Array.from({ length: 7 }, (_, day) => ({
    day,
    open,
    close,
    closed: closedDays.includes(day),
  }));
}

export function createShop(overrides: Partial<Shop> = {}): Shop {
  return {
    id: 'lale',
    type: 'exchange',
    name: 'Lale Döviz',
    address: 'Kapalıçarşı, Fatih',
    lat: 41.0106,
    lng: 28.9681,
    side: 'european',
    phone: '+902120000001',
    whatsapp: '+905000000001',
    hours: createHours('09:00', '19:00', [6]),
    photos: [],
    ...overrides,
  };
}

export function createQuote(overrides: Partial<ShopQuote> = {}): ShopQuote {
  return {
    shopId: 'lale',
    instrumentCode: 'USD',
    buy: 33.95,
    sell: 34.1,
    source: 'manual',
    updatedAt: createTimestamp(),
    ...overrides,
  };
}

export interface ApiFixtures {
  rates: MarketRate[];
  history: RatePoint[];
  shops: Shop[];
  quotes: ShopQuote[];
  bankRates: BankRate[];
  alarms: Alarm[];
  polls: Poll[];
  ownerShop: OwnerShop | null;
  spikeSubscriptions: SpikeSubscription[];
}

export function createBankRate(overrides: Partial<BankRate> = {}): BankRate {
  return {
    bankCode: 'ZIRAAT',
    bankName: 'Ziraat',
    instrumentCode: 'USD',
    buy: 33.76,
    sell: 34.41,
    updatedAt: createTimestamp(),
    ...overrides,
  };
}

export function createApiFixtures(): ApiFixtures {
  return {
    rates: [
      createRate(),
      createRate({ instrumentCode: 'EUR', buy: 36.86, sell: 36.95, changePct: -0.18 }),
      createRate({ instrumentCode: 'GRAM_GOLD', buy: 2971.1, sell: 2986.4, changePct: 0 }),
      createRate({ instrumentCode: 'QUARTER_GOLD', buy: 4842, sell: 4894, changePct: 0.98 }),
      createRate({ instrumentCode: 'OUNCE_GOLD', buy: 91_929.5, sell: 92_129.5, changePct: 1.12 }),
    ],
    history: [33.9, 34.3, 34.085].map((mid, index) => ({
      instrumentCode: 'USD',
      mid,
      ts: createTimestamp(120 - index * 60),
    })),
    shops: [
      createShop(),
      createShop({ id: 'galata', name: 'Galata Döviz', lat: 41.0345, lng: 28.9795 }),
      createShop({
        id: 'cinar',
        name: 'Çınar Döviz',
        lat: 40.989,
        lng: 29.0285,
        side: 'anatolian',
      }),
    ],
    quotes: [
      createQuote(),
      createQuote({ shopId: 'galata', buy: 33.9, sell: 34.05 }),
      createQuote({ shopId: 'cinar', buy: 34, sell: 34.2 }),
      createQuote({ instrumentCode: 'EUR', buy: 36.8, sell: 37 }),
      createQuote({ instrumentCode: 'QUARTER_GOLD', buy: 4827, sell: 4899 }),
      createQuote({ instrumentCode: 'BRACELET_22K', buy: 2740, sell: 2810 }),
    ],
    alarms: [],
    polls: [],
    ownerShop: null,
    spikeSubscriptions: [],
    bankRates: [
      createBankRate(),
      createBankRate({ bankCode: 'TEB', bankName: 'TEB', buy: 33.8, sell: 34.5 }),
    ],
  };
}

export function createSignInResult(overrides: Partial<User> = {}): SignInResult {
  const createdAt = createTimestamp();
  return {
    sessionToken: 'session-token',
    pausedAlarmCount: 0,
    user: {
      id: 'user-1',
      email: 'user@example.com',
      role: 'user',
      locale: 'en',
      theme: 'system',
      birthDate: '1990-05-17',
      consentAt: createdAt,
      createdAt,
      ...overrides,
    },
  };
}

export function createAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: 'alarm-1',
    instrumentCode: 'GRAM_GOLD',
    side: 'sell',
    direction: 'above',
    target: 3000,
    state: 'active',
    triggeredAt: null,
    updatedAt: createTimestamp(60),
    ...overrides,
  };
}

export function createOwnerShop(overrides: Partial<OwnerShop> = {}): OwnerShop {
  return {
    ...createShop(),
    status: 'active',
    statusReason: null,
    autopilot: false,
    quotes: [createQuote()],
    rules: [],
    withheldCodes: [],
    ...overrides,
  };
}
