import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'operations',
  'market',
  'shops',
  'ingestion',
  'devices',
  'auth',
  'profile',
  'account',
  'export',
  'push',
  'owner',
  'polls',
  'socket',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['operations'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ['operations'],
      }),
      listRates: build.query<ListRatesApiResponse, ListRatesApiArg>({
        query: () => ({ url: `/v1/rates` }),
        providesTags: ['market'],
      }),
      listInstruments: build.query<ListInstrumentsApiResponse, ListInstrumentsApiArg>({
        query: () => ({ url: `/v1/instruments` }),
        providesTags: ['market'],
      }),
      listRatePoints: build.query<ListRatePointsApiResponse, ListRatePointsApiArg>({
        query: (queryArg) => ({
          url: `/v1/instruments/${encodeURIComponent(String(queryArg.code))}/history`,
          params: {
            range: queryArg.range,
          },
        }),
        providesTags: ['market'],
      }),
      listBankRates: build.query<ListBankRatesApiResponse, ListBankRatesApiArg>({
        query: (queryArg) => ({
          url: `/v1/instruments/${encodeURIComponent(String(queryArg))}/bank-rates`,
        }),
        providesTags: ['market'],
      }),
      listInstrumentQuotes: build.query<
        ListInstrumentQuotesApiResponse,
        ListInstrumentQuotesApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/instruments/${encodeURIComponent(String(queryArg))}/quotes`,
        }),
        providesTags: ['shops'],
      }),
      listShops: build.query<ListShopsApiResponse, ListShopsApiArg>({
        query: () => ({ url: `/v1/shops` }),
        providesTags: ['shops'],
      }),
      getShop: build.query<GetShopApiResponse, GetShopApiArg>({
        query: (queryArg) => ({ url: `/v1/shops/${encodeURIComponent(String(queryArg))}` }),
        providesTags: ['shops'],
      }),
      listShopQuotes: build.query<ListShopQuotesApiResponse, ListShopQuotesApiArg>({
        query: (queryArg) => ({ url: `/v1/shops/${encodeURIComponent(String(queryArg))}/quotes` }),
        providesTags: ['shops'],
      }),
      ingestRates: build.mutation<IngestRatesApiResponse, IngestRatesApiArg>({
        query: (queryArg) => ({
          url: `/v1/ingest/rates`,
          method: 'POST',
          body: queryArg.rows,
          params: {
            skipDeviationCheck: queryArg.skipDeviationCheck,
          },
        }),
        invalidatesTags: ['ingestion'],
      }),
      ingestBankRates: build.mutation<IngestBankRatesApiResponse, IngestBankRatesApiArg>({
        query: (queryArg) => ({
          url: `/v1/ingest/bank-rates`,
          method: 'POST',
          body: queryArg.rows,
          params: {
            skipDeviationCheck: queryArg.skipDeviationCheck,
          },
        }),
        invalidatesTags: ['ingestion'],
      }),
      registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
        query: (queryArg) => ({ url: `/v1/devices`, method: 'POST', body: queryArg }),
        invalidatesTags: ['devices'],
      }),
      updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>({
        query: (queryArg) => ({ url: `/v1/devices/current`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['devices'],
      }),
      requestEmailCode: build.mutation<RequestEmailCodeApiResponse, RequestEmailCodeApiArg>({
        query: (queryArg) => ({ url: `/v1/auth/email-code`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      signInWithEmail: build.mutation<SignInWithEmailApiResponse, SignInWithEmailApiArg>({
        query: (queryArg) => ({
          url: `/v1/auth/email-code/verify`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      signInWithGoogle: build.mutation<SignInWithGoogleApiResponse, SignInWithGoogleApiArg>({
        query: (queryArg) => ({ url: `/v1/auth/google`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/v1/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/v1/me` }),
        providesTags: ['profile'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/v1/me`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      updatePreferences: build.mutation<UpdatePreferencesApiResponse, UpdatePreferencesApiArg>({
        query: (queryArg) => ({ url: `/v1/me`, method: 'PATCH', body: queryArg }),
        invalidatesTags: ['account'],
      }),
      exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
        query: () => ({ url: `/v1/me/export` }),
        providesTags: ['export'],
      }),
      listAlarms: build.query<ListAlarmsApiResponse, ListAlarmsApiArg>({
        query: () => ({ url: `/v1/alarms` }),
        providesTags: [],
      }),
      saveAlarm: build.mutation<SaveAlarmApiResponse, SaveAlarmApiArg>({
        query: (queryArg) => ({
          url: `/v1/alarms/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.alarmInput,
        }),
        invalidatesTags: [],
      }),
      listSpikeSubscriptions: build.query<
        ListSpikeSubscriptionsApiResponse,
        ListSpikeSubscriptionsApiArg
      >({
        query: () => ({ url: `/v1/spike-subscriptions` }),
        providesTags: [],
      }),
      saveSpikeSubscription: build.mutation<
        SaveSpikeSubscriptionApiResponse,
        SaveSpikeSubscriptionApiArg
      >({
        query: (queryArg) => ({
          url: `/v1/spike-subscriptions/${encodeURIComponent(String(queryArg.code))}`,
          method: 'PUT',
          body: queryArg.spikeSubscriptionInput,
        }),
        invalidatesTags: [],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({ url: `/v1/push-token`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['push'],
      }),
      deletePushToken: build.mutation<DeletePushTokenApiResponse, DeletePushTokenApiArg>({
        query: () => ({ url: `/v1/push-token`, method: 'DELETE' }),
        invalidatesTags: ['push'],
      }),
      getOwnerShop: build.query<GetOwnerShopApiResponse, GetOwnerShopApiArg>({
        query: () => ({ url: `/v1/owner/shop` }),
        providesTags: ['owner'],
      }),
      updateOwnerShop: build.mutation<UpdateOwnerShopApiResponse, UpdateOwnerShopApiArg>({
        query: (queryArg) => ({ url: `/v1/owner/shop`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['shops'],
      }),
      createOwnerShop: build.mutation<CreateOwnerShopApiResponse, CreateOwnerShopApiArg>({
        query: (queryArg) => ({ url: `/v1/owner/shop`, method: 'POST', body: queryArg }),
        invalidatesTags: [],
      }),
      getCitySide: build.query<GetCitySideApiResponse, GetCitySideApiArg>({
        query: (queryArg) => ({
          url: `/v1/owner/shop/side`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['owner'],
      }),
      saveQuotes: build.mutation<SaveQuotesApiResponse, SaveQuotesApiArg>({
        query: (queryArg) => ({ url: `/v1/owner/shop/quotes`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['shops'],
      }),
      withdrawQuote: build.mutation<WithdrawQuoteApiResponse, WithdrawQuoteApiArg>({
        query: (queryArg) => ({
          url: `/v1/owner/shop/quotes/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['shops'],
      }),
      saveAutopilot: build.mutation<SaveAutopilotApiResponse, SaveAutopilotApiArg>({
        query: (queryArg) => ({ url: `/v1/owner/shop/autopilot`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['shops'],
      }),
      previewAutopilot: build.query<PreviewAutopilotApiResponse, PreviewAutopilotApiArg>({
        query: (queryArg) => ({
          url: `/v1/owner/shop/autopilot/preview`,
          method: 'POST',
          body: queryArg,
        }),
        providesTags: [],
      }),
      reorderPhotos: build.mutation<ReorderPhotosApiResponse, ReorderPhotosApiArg>({
        query: (queryArg) => ({ url: `/v1/owner/shop/photos`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['shops'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({ url: `/v1/owner/shop/photos`, method: 'POST', body: queryArg }),
        invalidatesTags: ['shops'],
      }),
      removePhoto: build.mutation<RemovePhotoApiResponse, RemovePhotoApiArg>({
        query: (queryArg) => ({
          url: `/v1/owner/shop/photos/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['shops'],
      }),
      listPolls: build.query<ListPollsApiResponse, ListPollsApiArg>({
        query: () => ({ url: `/v1/polls` }),
        providesTags: ['polls'],
      }),
      castVote: build.mutation<CastVoteApiResponse, CastVoteApiArg>({
        query: (queryArg) => ({
          url: `/v1/polls/${encodeURIComponent(String(queryArg.id))}/vote`,
          method: 'POST',
          body: queryArg.voteInput,
        }),
        invalidatesTags: ['polls'],
      }),
      connectSocket: build.query<ConnectSocketApiResponse, ConnectSocketApiArg>({
        query: () => ({ url: `/socket.io/` }),
        providesTags: ['socket'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ HealthStatus;
export type GetReadinessApiArg = void;
export type ListRatesApiResponse = /** status 200 Successful Response */ MarketRate[];
export type ListRatesApiArg = void;
export type ListInstrumentsApiResponse = /** status 200 Successful Response */ Instrument[];
export type ListInstrumentsApiArg = void;
export type ListRatePointsApiResponse = /** status 200 Successful Response */ RatePoint[];
export type ListRatePointsApiArg = {
  code: string;
  range?: HistoryRange;
};
export type ListBankRatesApiResponse = /** status 200 Successful Response */ BankRate[];
export type ListBankRatesApiArg = string;
export type ListInstrumentQuotesApiResponse = /** status 200 Successful Response */ ShopQuote[];
export type ListInstrumentQuotesApiArg = string;
export type ListShopsApiResponse = /** status 200 Successful Response */ Shop[];
export type ListShopsApiArg = void;
export type GetShopApiResponse = /** status 200 Successful Response */ Shop;
export type GetShopApiArg = string;
export type ListShopQuotesApiResponse = /** status 200 Successful Response */ ShopQuote[];
export type ListShopQuotesApiArg = string;
export type IngestRatesApiResponse = /** status 200 Successful Response */ IngestionResult;
export type IngestRatesApiArg = {
  skipDeviationCheck?: boolean;
  rows: MarketRateInput[];
};
export type IngestBankRatesApiResponse = /** status 200 Successful Response */ IngestionResult;
export type IngestBankRatesApiArg = {
  skipDeviationCheck?: boolean;
  rows: BankRateInput[];
};
export type RegisterDeviceApiResponse = /** status 201 Successful Response */ DeviceCredentials;
export type RegisterDeviceApiArg = DeviceInput;
export type UpdateDeviceApiResponse = unknown;
export type UpdateDeviceApiArg = DeviceInput;
export type RequestEmailCodeApiResponse = unknown;
export type RequestEmailCodeApiArg = EmailCodeRequest;
export type SignInWithEmailApiResponse = /** status 200 Successful Response */ SignInResult;
export type SignInWithEmailApiArg = EmailSignInRequest;
export type SignInWithGoogleApiResponse = /** status 200 Successful Response */ SignInResult;
export type SignInWithGoogleApiArg = GoogleSignInRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 Successful Response */ User;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdatePreferencesApiResponse = /** status 200 Successful Response */ User;
export type UpdatePreferencesApiArg = UserPreferences;
export type ExportAccountApiResponse = /** status 200 Successful Response */ AccountExport;
export type ExportAccountApiArg = void;
export type ListAlarmsApiResponse = /** status 200 Successful Response */ Alarm[];
export type ListAlarmsApiArg = void;
export type SaveAlarmApiResponse = /** status 200 Successful Response */ Alarm;
export type SaveAlarmApiArg = {
  id: string;
  alarmInput: AlarmInput;
};
export type ListSpikeSubscriptionsApiResponse =
  /** status 200 Successful Response */ SpikeSubscription[];
export type ListSpikeSubscriptionsApiArg = void;
export type SaveSpikeSubscriptionApiResponse =
  /** status 200 Successful Response */ SpikeSubscription;
export type SaveSpikeSubscriptionApiArg = {
  code: string;
  spikeSubscriptionInput: SpikeSubscriptionInput;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = PushToken;
export type DeletePushTokenApiResponse = unknown;
export type DeletePushTokenApiArg = void;
export type GetOwnerShopApiResponse = /** status 200 Successful Response */ OwnerShop | null;
export type GetOwnerShopApiArg = void;
export type UpdateOwnerShopApiResponse = /** status 200 Successful Response */ OwnerShop;
export type UpdateOwnerShopApiArg = ShopInput;
export type CreateOwnerShopApiResponse = /** status 201 Successful Response */ OwnerShop;
export type CreateOwnerShopApiArg = ShopInput;
export type GetCitySideApiResponse = /** status 200 Successful Response */ CitySide;
export type GetCitySideApiArg = {
  lat: number;
  lng: number;
};
export type SaveQuotesApiResponse = /** status 200 Successful Response */ OwnerShop;
export type SaveQuotesApiArg = QuoteInput[];
export type WithdrawQuoteApiResponse = /** status 200 Successful Response */ OwnerShop;
export type WithdrawQuoteApiArg = string;
export type SaveAutopilotApiResponse = /** status 200 Successful Response */ OwnerShop;
export type SaveAutopilotApiArg = AutopilotInput;
export type PreviewAutopilotApiResponse = /** status 200 Successful Response */ AutopilotPreview[];
export type PreviewAutopilotApiArg = AutopilotInput;
export type ReorderPhotosApiResponse = /** status 200 Successful Response */ OwnerShop;
export type ReorderPhotosApiArg = string[];
export type UploadPhotoApiResponse = /** status 200 Successful Response */ OwnerShop;
export type UploadPhotoApiArg = BodyUploadPhoto;
export type RemovePhotoApiResponse = /** status 200 Successful Response */ OwnerShop;
export type RemovePhotoApiArg = string;
export type ListPollsApiResponse = /** status 200 Successful Response */ Poll[];
export type ListPollsApiArg = void;
export type CastVoteApiResponse = /** status 200 Successful Response */ Poll;
export type CastVoteApiArg = {
  id: string;
  voteInput: VoteInput;
};
export type ConnectSocketApiResponse = /** status 200 Successful Response */ SocketEvents;
export type ConnectSocketApiArg = void;
export type HealthStatus = {
  status: 'ok';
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
export type InstrumentKind = 'currency' | 'gold';
export type InstrumentUnit = 'unit' | 'gram' | 'piece' | 'ounce';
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
export type HistoryRange = '4H' | '1D' | '1W' | '1M' | '3M' | '1Y';
export type BankRate = {
  bankCode: string;
  bankName: string;
  instrumentCode: string;
  buy: number | null;
  sell: number | null;
  updatedAt: string | null;
};
export type QuoteSource = 'manual' | 'autopilot';
export type ShopQuote = {
  shopId: string;
  instrumentCode: string;
  buy: number;
  sell: number;
  source: QuoteSource;
  updatedAt: string;
};
export type ShopType = 'exchange' | 'jeweler';
export type CitySide = 'european' | 'anatolian';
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
  | 'malformed_row'
  | 'unknown_instrument'
  | 'unknown_bank'
  | 'invalid_price'
  | 'buy_above_sell'
  | 'duplicate_timestamp'
  | 'outdated_timestamp'
  | 'future_timestamp'
  | 'outlier';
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
export type DeviceCredentials = {
  deviceId: string;
  deviceToken: string;
};
export type DevicePlatform = 'ios' | 'android';
export type Language = 'tr' | 'en';
export type DeviceInput = {
  platform: DevicePlatform;
  appVersion: string;
  language: Language;
};
export type EmailCodeRequest = {
  email: string;
};
export type Theme = 'system' | 'light' | 'dark';
export type UserRole = 'user' | 'owner' | 'moderator';
export type User = {
  locale: Language;
  theme: Theme;
  id: string;
  email: string;
  role: UserRole;
  birthDate: string | null;
  consentAt: string | null;
  createdAt: string;
};
export type SignInResult = {
  sessionToken: string;
  user: User;
  /** Guest alarms that were paused because of the limit. */
  pausedAlarmCount: number;
};
export type SignUpInput = {
  locale: Language;
  theme: Theme;
  birthDate: string;
  hasReadPrivacyNotice: true;
  hasConsented: true;
};
export type EmailSignInRequest = {
  email: string;
  code: string;
  signUp?: SignUpInput | null;
};
export type GoogleSignInRequest = {
  idToken: string;
  signUp?: SignUpInput | null;
};
export type UserPreferences = {
  locale: Language;
  theme: Theme;
};
export type Device = {
  platform: DevicePlatform;
  appVersion: string;
  language: Language;
  id: string;
  lastSeenAt: string;
};
export type PushEnvironment = 'production' | 'sandbox';
export type PushToken = {
  token: string;
  platform: DevicePlatform;
  environment: PushEnvironment;
};
export type ShopStatus = 'pending' | 'active' | 'suspended';
export type AutopilotRule = {
  instrumentCode: string;
  buyMarginPct: number;
  sellMarginPct: number;
  enabled: boolean;
};
export type OwnerShop = {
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
  status: ShopStatus;
  statusReason: string | null;
  autopilot: boolean;
  quotes: ShopQuote[];
  rules: AutopilotRule[];
  /** Instruments whose autopilot prices cross, or that have no market rate. */
  withheldCodes: string[];
};
export type PriceSide = 'buy' | 'sell';
export type AlarmDirection = 'above' | 'below';
export type AlarmState = 'active' | 'triggered' | 'paused' | 'deleted';
export type Alarm = {
  instrumentCode: string;
  side: PriceSide;
  direction: AlarmDirection;
  target: number;
  state: AlarmState;
  /** Server time of the edit. */
  updatedAt: string;
  id: string;
  triggeredAt: string | null;
};
export type Vote = {
  optionId: string;
  pollId: string;
  createdAt: string;
};
export type SpikeSubscription = {
  enabled: boolean;
  instrumentCode: string;
};
export type AccountExport = {
  exportedAt: string;
  user: User;
  googleSubject: string | null;
  devices: Device[];
  pushTokens: PushToken[];
  shop: OwnerShop | null;
  alarms: Alarm[];
  votes: Vote[];
  spikeSubscriptions: SpikeSubscription[];
};
export type AlarmInput = {
  instrumentCode: string;
  side: PriceSide;
  direction: AlarmDirection;
  target: number;
  state: AlarmState;
  /** Server time of the edit. */
  updatedAt: string;
};
export type SpikeSubscriptionInput = {
  enabled: boolean;
};
export type ShopInput = {
  lat: number;
  lng: number;
  name: string;
  type: ShopType;
  address: string;
  hours: DayHours[];
  phone: string;
  whatsapp?: string | null;
};
export type QuoteInput = {
  instrumentCode: string;
  buy: number;
  sell: number;
};
export type AutopilotInput = {
  autopilot: boolean;
  /** Rules not listed stay as they are. */
  rules: AutopilotRule[];
};
export type AutopilotPreview = {
  instrumentCode: string;
  buy: number;
  sell: number;
  isCrossed: boolean;
};
export type BodyUploadPhoto = {
  file: Blob;
};
export type PollCategory = 'currency' | 'gold' | 'event';
export type PollOption = {
  labelTr: string;
  labelEn: string;
  id: string;
  percent: number | null;
};
export type Poll = {
  id: string;
  date: string;
  category: PollCategory;
  questionTr: string;
  questionEn: string;
  options: PollOption[];
  closesAt: string;
  votedOptionId: string | null;
  voteCount: number | null;
};
export type VoteInput = {
  optionId: string;
};
export type QuoteUpdate = {
  room: string;
  quotes: ShopQuote[];
};
export type SocketEvents = {
  'rate:update': MarketRate[];
  'quote:update': QuoteUpdate;
  'alarm:sync': Alarm;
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
  useRegisterDeviceMutation,
  useUpdateDeviceMutation,
  useRequestEmailCodeMutation,
  useSignInWithEmailMutation,
  useSignInWithGoogleMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useDeleteAccountMutation,
  useUpdatePreferencesMutation,
  useExportAccountQuery,
  useListAlarmsQuery,
  useSaveAlarmMutation,
  useListSpikeSubscriptionsQuery,
  useSaveSpikeSubscriptionMutation,
  useRegisterPushTokenMutation,
  useDeletePushTokenMutation,
  useGetOwnerShopQuery,
  useUpdateOwnerShopMutation,
  useCreateOwnerShopMutation,
  useGetCitySideQuery,
  useSaveQuotesMutation,
  useWithdrawQuoteMutation,
  useSaveAutopilotMutation,
  usePreviewAutopilotQuery,
  useReorderPhotosMutation,
  useUploadPhotoMutation,
  useRemovePhotoMutation,
  useListPollsQuery,
  useCastVoteMutation,
  useConnectSocketQuery,
} = injectedRtkApi;
