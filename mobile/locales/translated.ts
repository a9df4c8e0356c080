/** The keys of an English file with any text, so that a missing or extra key fails the type check. */
export type Translated<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translated<English[Key]>;
};
