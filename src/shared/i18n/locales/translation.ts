import type {en} from './en';

type WithPlurals<Texts, Forms extends string> = {
  [
    Key in keyof Texts as Key extends `${infer Stem}_other`
      ? Key | `${Stem}_${Forms}`
      : Key
  ]: Texts[Key] extends string ? string : WithPlurals<Texts[Key], Forms>;
};

/** Every English key, with the plural forms that this language has beyond "one" and "other". */
export type Translation<ExtraForms extends string> = WithPlurals<
  typeof en,
  ExtraForms
>;
