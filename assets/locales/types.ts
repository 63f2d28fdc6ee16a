/** The keys of an English resource with any strings as values. A missing or extra key is a type error. */
export type Translation<Resource> = {
  readonly [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
