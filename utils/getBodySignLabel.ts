import type { TFunction } from 'i18next';
import { BODY_SIGNS, type BodySign } from '../constants/journal';

const isBuiltInBodySign = (name: string): name is BodySign =>
  BODY_SIGNS.some((bodySign) => bodySign === name);

export const getBodySignLabel = (name: string, t: TFunction): string =>
  isBuiltInBodySign(name) ? t(`journal.bodySignNames.${name}`) : name;
