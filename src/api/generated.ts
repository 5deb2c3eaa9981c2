import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "operations",
  "market",
  "shops",
  "ingestion",
  "socket",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["operations"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ["operations"],
      }),
      listRates: build.query<ListRatesApiResponse, ListRatesApiArg>({
        query: () => ({ url: `/v1/rates` }),
        providesTags: ["market"],
      }),
      listInstruments: build.query<
        ListInstrumentsApiResponse,
        ListInstrumentsApiArg
      >({
        query: () => ({ url: `/v1/instruments` }),
        providesTags: ["market"],
      }),
      listRatePoints: build.query<
        ListRatePointsApiResponse,
        ListRatePointsApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instruments/${encodeURIComponent(String(queryArg.code))}/history`,
          params: {
            range: queryArg.range,
          },
        }),
        providesTags: ["market"],
      }),
      listBankRates: build.query<ListBankRatesApiResponse, ListBankRatesApiArg>(
        {
          query: (queryArg) => ({
            url: `/v1/instruments/${encodeURIComponent(String(queryArg))}/bank-rates`,
          }),
          providesTags: ["market"],
        },
      ),
      listInstrumentQuotes: build.query<
        ListInstrumentQuotesApiResponse,
        ListInstrumentQuotesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instruments/${encodeURIComponent(String(queryArg))}/quotes`,
        }),
        providesTags: ["shops"],
      }),
      listShops: build.query<ListShopsApiResponse, ListShopsApiArg>({
        query: () => ({ url: `/v1/shops` }),
        providesTags: ["shops"],
      }),
      getShop: build.query<GetShopApiResponse, GetShopApiArg>({
        query: (queryArg) => ({
          url: `/v1/shops/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: ["shops"],
      }),
      listShopQuotes: build.query<
        ListShopQuotesApiResponse,
        ListShopQuotesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/shops/${encodeURIComponent(String(queryArg))}/quotes`,
        }),
        providesTags: ["shops"],
      }),
      ingestRates: build.mutation<IngestRatesApiResponse, IngestRatesApiArg>({
        query: (queryArg) => ({
          url: `/v1/ingest/rates`,
          method: "POST",
          body: queryArg.rows,
          params: {
            skipDeviationCheck: queryArg.skipDeviationCheck,
          },
        }),
        invalidatesTags: ["ingestion"],
      }),
      ingestBankRates: build.mutation<
        IngestBankRatesApiResponse,
        IngestBankRatesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/ingest/bank-rates`,
          method: "POST",
          body: queryArg.rows,
          params: {
            skipDeviationCheck: queryArg.skipDeviationCheck,
          },
        }),
        invalidatesTags: ["ingestion"],
      }),
      connectSocket: build.query<ConnectSocketApiResponse, ConnectSocketApiArg>(
        {
          query: () => ({ url: `/socket.io/` }),
          providesTags: ["socket"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetReadinessApiArg = void;
export type ListRatesApiResponse =
  /** status 200 Successful Response */ MarketRate[];
export type ListRatesApiArg = void;
export type ListInstrumentsApiResponse =
  /** status 200 Successful Response */ Instrument[];
export type ListInstrumentsApiArg = void;
export type ListRatePointsApiResponse =
  /** status 200 Successful Response */ RatePoint[];
export type ListRatePointsApiArg = {
  code: string;
  range?: HistoryRange;
};
export type ListBankRatesApiResponse =
  /** status 200 Successful Response */ BankRate[];
export type ListBankRatesApiArg = string;
export type ListInstrumentQuotesApiResponse =
  /** status 200 Successful Response */ ShopQuote[];
export type ListInstrumentQuotesApiArg = string;
export type ListShopsApiResponse = /** status 200 Successful Response */ Shop[];
export type ListShopsApiArg = void;
export type GetShopApiResponse = /** status 200 Successful Response */ Shop;
export type GetShopApiArg = string;
export type ListShopQuotesApiResponse =
  /** status 200 Successful Response */ ShopQuote[];
export type ListShopQuotesApiArg = string;
export type IngestRatesApiResponse =
  /** status 200 Successful Response */ IngestionResult;
export type IngestRatesApiArg = {
  skipDeviationCheck?: boolean;
  rows: MarketRateInput[];
};
export type IngestBankRatesApiResponse =
  /** status 200 Successful Response */ IngestionResult;
export type IngestBankRatesApiArg = {
  skipDeviationCheck?: boolean;
  rows: BankRateInput[];
};
export type ConnectSocketApiResponse =
  /** status 200 Successful Response */ SocketEvents;
export type ConnectSocketApiArg = void;
export type HealthStatus = {
  status: "ok";
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type MarketRate = {
  instrumentCode: string;
  buy: number;
  sell: number;
  prevClose: number;
  changePct: number;
  updatedAt: string;
};
export type InstrumentKind = "currency" | "gold";
export type InstrumentUnit = "unit" | "gram" | "piece" | "ounce";
export type Instrument = {
  code: string;
  kind: InstrumentKind;
  unit: InstrumentUnit;
  nameTr: string;
  nameEn: string;
  order: number;
  weightGrams: number | null;
  karat: number | null;
};
export type RatePoint = {
  instrumentCode: string;
  ts: string;
  mid: number;
};
export type HistoryRange = "4H" | "1D" | "1W" | "1M" | "3M" | "1Y";
export type BankRate = {
  bankCode: string;
  bankName: string;
  instrumentCode: string;
  buy: number | null;
  sell: number | null;
  updatedAt: string | null;
};
export type QuoteSource = "manual" | "autopilot";
export type ShopQuote = {
  shopId: string;
  instrumentCode: string;
  buy: number;
  sell: number;
  source: QuoteSource;
  updatedAt: string;
};
export type ShopType = "exchange" | "jeweler";
export type CitySide = "european" | "anatolian";
export type DayHours = {
  /** 0 is Monday. */
  day: number;
  open: string;
  close: string;
  closed: boolean;
};
export type Shop = {
  id: string;
  type: ShopType;
  name: string;
  address: string;
  lat: number;
  lng: number;
  side: CitySide;
  phone: string;
  whatsapp: string | null;
  hours: DayHours[];
  /** URL paths, relative to the API origin. */
  photos: string[];
};
export type RejectionReason =
  | "malformed_row"
  | "unknown_instrument"
  | "unknown_bank"
  | "invalid_price"
  | "buy_above_sell"
  | "duplicate_timestamp"
  | "outdated_timestamp"
  | "future_timestamp"
  | "outlier";
export type RejectedRow = {
  /** Zero-based index of the row in the request. */
  index: number;
  reason: RejectionReason;
  detail: string;
};
export type IngestionResult = {
  acceptedCount: number;
  rejectedRows: RejectedRow[];
};
export type MarketRateInput = {
  instrumentCode: string;
  buy: number;
  sell: number;
  updatedAt: string;
  /** Number of units that the prices refer to. */
  unitCount?: number;
  prevClose?: number | null;
};
export type BankRateInput = {
  instrumentCode: string;
  buy: number;
  sell: number;
  updatedAt: string;
  /** Number of units that the prices refer to. */
  unitCount?: number;
  bankCode: string;
};
export type QuoteUpdate = {
  room: string;
  quotes: ShopQuote[];
};
export type SocketEvents = {
  "rate:update": MarketRate[];
  "quote:update": QuoteUpdate;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useListRatesQuery,
  useListInstrumentsQuery,
  useListRatePointsQuery,
  useListBankRatesQuery,
  useListInstrumentQuotesQuery,
  useListShopsQuery,
  useGetShopQuery,
  useListShopQuotesQuery,
  useIngestRatesMutation,
  useIngestBankRatesMutation,
  useConnectSocketQuery,
} = injectedRtkApi;
