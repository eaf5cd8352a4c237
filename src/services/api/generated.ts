import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
      query: (queryArg) => ({
        url: `/events`,
        method: "POST",
        body: queryArg.eventCreate,
      }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.slug}` }),
    }),
    updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.slug}`,
        method: "PATCH",
        body: queryArg.eventUpdate,
      }),
    }),
    deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.slug}`,
        method: "DELETE",
      }),
    }),
    saveResponse: build.mutation<SaveResponseApiResponse, SaveResponseApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.slug}/responses`,
        method: "PUT",
        body: queryArg.responseInput,
      }),
    }),
    getOwnResponse: build.query<
      GetOwnResponseApiResponse,
      GetOwnResponseApiArg
    >({
      query: (queryArg) => ({ url: `/events/${queryArg.slug}/responses/me` }),
    }),
    deleteResponse: build.mutation<
      DeleteResponseApiResponse,
      DeleteResponseApiArg
    >({
      query: (queryArg) => ({
        url: `/responses/${queryArg.id}`,
        method: "DELETE",
      }),
    }),
    getResults: build.query<GetResultsApiResponse, GetResultsApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.slug}/results` }),
    }),
    getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.slug}/menu` }),
    }),
    addMenuOption: build.mutation<
      AddMenuOptionApiResponse,
      AddMenuOptionApiArg
    >({
      query: (queryArg) => ({
        url: `/events/${queryArg.slug}/menu`,
        method: "POST",
        body: queryArg.menuOptionInput,
      }),
    }),
    setVote: build.mutation<SetVoteApiResponse, SetVoteApiArg>({
      query: (queryArg) => ({
        url: `/menu/${queryArg.id}/vote`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    deleteMenuOption: build.mutation<
      DeleteMenuOptionApiResponse,
      DeleteMenuOptionApiArg
    >({
      query: (queryArg) => ({ url: `/menu/${queryArg.id}`, method: "DELETE" }),
    }),
    getAttendance: build.query<GetAttendanceApiResponse, GetAttendanceApiArg>({
      query: (queryArg) => ({ url: `/responses/${queryArg.id}/attendance` }),
    }),
    saveAttendance: build.mutation<
      SaveAttendanceApiResponse,
      SaveAttendanceApiArg
    >({
      query: (queryArg) => ({
        url: `/responses/${queryArg.id}/attendance`,
        method: "PUT",
        body: queryArg.attendanceInput,
      }),
    }),
    getBookingSummary: build.query<
      GetBookingSummaryApiResponse,
      GetBookingSummaryApiArg
    >({
      query: (queryArg) => ({
        url: `/events/${queryArg.slug}/booking-summary`,
      }),
    }),
    getCalendarFile: build.query<
      GetCalendarFileApiResponse,
      GetCalendarFileApiArg
    >({
      query: (queryArg) => ({ url: `/events/${queryArg.slug}/calendar.ics` }),
    }),
    registerDevice: build.mutation<
      RegisterDeviceApiResponse,
      RegisterDeviceApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/me`,
        method: "PUT",
        body: queryArg.deviceRegistration,
      }),
    }),
    unregisterDevice: build.mutation<
      UnregisterDeviceApiResponse,
      UnregisterDeviceApiArg
    >({
      query: () => ({ url: `/devices/me`, method: "DELETE" }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type CreateEventApiResponse =
  /** status 201 Successful Response */ EventDetails;
export type CreateEventApiArg = {
  eventCreate: EventCreate;
};
export type GetEventApiResponse =
  /** status 200 Successful Response */ EventDetails;
export type GetEventApiArg = {
  slug: string;
};
export type UpdateEventApiResponse =
  /** status 200 Successful Response */ EventDetails;
export type UpdateEventApiArg = {
  slug: string;
  eventUpdate: EventUpdate;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  slug: string;
};
export type SaveResponseApiResponse =
  /** status 200 Successful Response */ OwnResponse;
export type SaveResponseApiArg = {
  slug: string;
  responseInput: ResponseInput;
};
export type GetOwnResponseApiResponse =
  /** status 200 Successful Response */ OwnResponse;
export type GetOwnResponseApiArg = {
  slug: string;
};
export type DeleteResponseApiResponse = unknown;
export type DeleteResponseApiArg = {
  id: string;
};
export type GetResultsApiResponse =
  /** status 200 Successful Response */ Results;
export type GetResultsApiArg = {
  slug: string;
};
export type GetMenuApiResponse = /** status 200 Successful Response */ Menu;
export type GetMenuApiArg = {
  slug: string;
};
export type AddMenuOptionApiResponse =
  /** status 200 Successful Response */ Menu;
export type AddMenuOptionApiArg = {
  slug: string;
  menuOptionInput: MenuOptionInput;
};
export type SetVoteApiResponse = /** status 200 Successful Response */ Menu;
export type SetVoteApiArg = {
  id: string;
  body: VoteInput | null;
};
export type DeleteMenuOptionApiResponse = unknown;
export type DeleteMenuOptionApiArg = {
  id: string;
};
export type GetAttendanceApiResponse =
  /** status 200 Successful Response */ Attendance;
export type GetAttendanceApiArg = {
  id: string;
};
export type SaveAttendanceApiResponse =
  /** status 200 Successful Response */ Attendance;
export type SaveAttendanceApiArg = {
  id: string;
  attendanceInput: AttendanceInput;
};
export type GetBookingSummaryApiResponse =
  /** status 200 Successful Response */ BookingSummary;
export type GetBookingSummaryApiArg = {
  slug: string;
};
export type GetCalendarFileApiResponse =
  /** status 200 Successful Response */ string;
export type GetCalendarFileApiArg = {
  slug: string;
};
export type RegisterDeviceApiResponse =
  /** status 200 Successful Response */ PushStatus;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type UnregisterDeviceApiResponse = unknown;
export type UnregisterDeviceApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type CoverId =
  "pizza" | "sushi" | "ramen" | "tacos" | "pasta" | "dessert";
export type HeadCount = {
  /** attendingCount + guestCount + extraSeatCount */
  total: number;
  attendingCount: number;
  /** Guests of those who are attending. */
  guestCount: number;
  extraSeatCount: number;
  maybeCount: number;
};
export type EventDate = {
  date: string;
  startsAt: string;
  isPast: boolean;
};
export type EventDetails = {
  slug: string;
  title: string;
  place: string;
  startDate: string;
  endDate: string;
  meetTime: string;
  tz: string;
  organizerName: string;
  coverId: CoverId;
  replyByDate: string | null;
  status: "open" | "confirmed";
  confirmedDate: string | null;
  isPast: boolean;
  isFull: boolean;
  responseCount: number;
  /** Null until the event is confirmed. */
  headCount: HeadCount | null;
  shareUrl: string;
  revision: number;
  dates: EventDate[];
};
export type ErrorCode =
  | "invalid_token"
  | "event_not_found"
  | "response_not_found"
  | "menu_option_not_found"
  | "event_full"
  | "menu_full"
  | "event_confirmed"
  | "event_not_confirmed"
  | "event_past"
  | "dates_changed"
  | "event_removed"
  | "payload_too_large"
  | "validation_failed"
  | "rate_limited";
export type ErrorBody = {
  code: ErrorCode;
  detail: string;
  userMessage: string;
  fieldErrors?: {
    [key: string]: string;
  } | null;
};
export type EventCreate = {
  title: string;
  place: string;
  startDate: string;
  endDate: string;
  meetTime?: string;
  tz: string;
  organizerName: string;
  coverId?: CoverId;
  replyByDate?: string | null;
};
export type EventUpdate = {
  title?: string | null;
  place?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  meetTime?: string | null;
  tz?: string | null;
  organizerName?: string | null;
  coverId?: CoverId | null;
  replyByDate?: string | null;
  extraSeatCount?: number | null;
  status?: ("open" | "confirmed") | null;
  confirmedDate?: string | null;
};
export type Answer = "yes" | "maybe" | "no";
export type OwnResponse = {
  id: string;
  name: string;
  answers: {
    [key: string]: Answer;
  };
  votedOptionIds: string[];
};
export type ResponseInput = {
  name: string;
  answers: {
    [key: string]: Answer;
  };
  /** If set, the token must own it. */
  responseId?: string | null;
  /** If omitted, it is unchanged. */
  deviceId?: string | null;
};
export type DateTally = {
  date: string;
  yesCount: number;
  maybeCount: number;
  noCount: number;
  score: number;
};
export type ResultsRow = {
  id: string;
  name: string;
  displayName: string;
  answers: {
    [key: string]: Answer;
  };
};
export type Results = {
  revision: number;
  dates: DateTally[];
  rankedDates: string[];
  recommendedDates: string[];
  responses: ResultsRow[];
};
export type MenuOptionTally = {
  id: string;
  label: string;
  /** The author's response ID, if there is one. */
  addedBy: string | null;
  voteCount: number;
};
export type Menu = {
  revision: number;
  options: MenuOptionTally[];
};
export type MenuOptionInput = {
  label: string;
};
export type VoteInput = {
  /** If omitted, the vote toggles. */
  hasVoted?: boolean | null;
};
export type DietaryNeed =
  | "vegetarian"
  | "vegan"
  | "gluten_free"
  | "dairy_free"
  | "halal"
  | "kosher"
  | "nut_allergy"
  | "shellfish_allergy";
export type Attendance = {
  guestCount: number;
  dietaryNeeds: DietaryNeed[];
  note: string;
  isAttending: boolean | null;
};
export type AttendanceInput = {
  guestCount: number;
  dietaryNeeds: DietaryNeed[];
  note: string;
  /** Overrides the answer for the confirmed date. Null removes the override; if omitted, it is unchanged. */
  isAttending?: boolean | null;
};
export type DietaryTotal = {
  need: DietaryNeed;
  count: number;
};
export type Attendee = {
  guestCount: number;
  dietaryNeeds: DietaryNeed[];
  note: string;
  isAttending: boolean | null;
  id: string;
  name: string;
  displayName: string;
  /** Null until the event is confirmed. */
  status: ("attending" | "maybe" | "absent") | null;
};
export type BookingSummary = {
  revision: number;
  /** Null until the event is confirmed. */
  headCount: HeadCount | null;
  /** Of everyone while the event is open; of those attending once it is confirmed. */
  dietaryTotals: DietaryTotal[];
  attendees: Attendee[];
};
export type PushStatus = {
  /** If true, the server sends reminders and notices. If false, the device does. */
  pushEnabled: boolean;
};
export type Role = "organizer" | "participant";
export type DeviceEvent = {
  slug: string;
  role?: Role;
  /** A response saved with this device's ID also counts. */
  hasAnswered?: boolean;
};
export type DeviceRegistration = {
  pushToken?: string | null;
  tz: string;
  reminderOn?: boolean;
  reminderTime?: string;
  is12HourClock?: boolean;
  /** The events opened and not left. An unknown slug is ignored. */
  events?: DeviceEvent[];
};
export type Health = {
  status: "ok";
};
