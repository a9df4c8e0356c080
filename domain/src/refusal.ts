/** Every way to say no, with its HTTP status and its wording in the API. The app words each code itself. */
const REFUSALS = {
  invalid: [400, '{field} is not valid.'],
  required: [400, '{field} may not be empty.'],
  too_short: [400, '{field} needs at least {limit} characters.'],
  too_long: [400, '{field} may hold at most {limit} characters.'],
  too_many: [400, '{field} may hold at most {limit} entries.'],
  out_of_range: [400, '{field} must lie between 0 and {limit}.'],
  odd_text: [400, '{field} holds a character that is not text.'],
  end_before_start: [400, 'endDate may not be before startDate.'],
  other_board: [400, '{field} belongs to another board.'],
  no_access: [400, '{field} names someone without access to this board.'],
  nested_subcard: [400, 'A subcard cannot have subcards.'],
  follows_parent: [400, "A subcard is in its parent's collection."],

  signed_out: [401, 'Sign in first.'],
  wrong_credentials: [401, 'The e-mail address or the password is wrong.'],
  invite_invalid: [400, 'This invite code is unknown, expired or revoked.'],

  admin_only: [403, 'Only an admin may do this.'],
  not_yours: [403, 'Only its owner may do this.'],
  not_found: [404, '{field} was not found.'],

  locked: [409, 'This card is locked.'],
  locked_by_other: [403, 'Only the person who locked this card, or an admin, may unlock it.'],
  in_trash: [409, '{field} is in the trash.'],
  id_taken: [409, 'This id is in use.'],
  email_taken: [409, 'This e-mail address already has an account.'],
  key_reused: [409, 'This Idempotency-Key was used for another request.'],

  too_large: [413, '{field} may be at most {limit} bytes.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  storage_full: [507, 'There is no room left to save this.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalDetails {
  field?: string;
  limit?: number;
}

/** The `error` of a refusing answer. */
export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}

export const statusOf = (code: RefusalCode): number => REFUSALS[code][0];

export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: RefusalDetails = {}, message?: string) {
    super(
      message ??
        REFUSALS[code][1].replace('{field}', () => details.field ?? 'It').replace('{limit}', String(details.limit)),
    );
    this.body = { ...details, code, message: this.message };
  }

  static from({ code, message, ...details }: RefusalBody): Refusal {
    return new Refusal(code, details, message);
  }
}
