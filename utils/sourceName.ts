import type { TFunction } from 'i18next';
import type { SourceDetails } from '../types/source';

export const getSourceName = ({ name, type }: Pick<SourceDetails, 'name' | 'type'>, t: TFunction): string =>
  name || t(`routine.typeNames.${type}`);
