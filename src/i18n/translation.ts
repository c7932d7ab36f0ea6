/** The same keys as the English strings, so a missing Japanese one fails the build. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
