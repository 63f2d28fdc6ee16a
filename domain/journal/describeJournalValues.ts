import type { TFunction } from 'i18next';
import { LIBIDO_LEVELS, MOOD_LEVELS } from '../../constants/journal';
import type { JournalValues } from '../../types/journal';
import type { Formatter } from '../../utils/createFormatter';
import { getBodySignLabel } from '../../utils/getBodySignLabel';

/** One short phrase for each recorded value except the tags and the note, such as "Mood good". */
export const describeJournalValues = (
  values: JournalValues,
  t: TFunction,
  formatter: Formatter,
): string[] => {
  const { pain, sex, basalTemp, mucus, ovulationTest } = values;
  const mood = MOOD_LEVELS.find((level) => level === values.mood);
  const libido = LIBIDO_LEVELS.find((level) => level === values.libido);
  return [
    mood !== undefined && t(`journal.summary.moods.${mood}`),
    pain !== null && t('journal.summary.pain', { pain }),
    basalTemp !== null &&
      t('journal.summary.temperature', {
        value: formatter.formatNumber(basalTemp.value),
        unit: t(`journal.temperatureUnits.${basalTemp.unit}`),
      }),
    ...values.bodySigns.map((name) => getBodySignLabel(name, t)),
    mucus !== null && t(`journal.summary.mucusTypes.${mucus}`),
    ovulationTest !== null && t(`journal.summary.ovulationTests.${ovulationTest}`),
    libido !== undefined && t(`journal.summary.libidoLevels.${libido}`),
    sex !== null && t(sex ? 'journal.sexChoices.yes' : 'journal.sexChoices.no'),
  ].filter((phrase) => phrase !== false);
};
