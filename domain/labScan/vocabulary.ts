/**
 * The words that give a report its structure, in English, German and Spanish.
 * Test names are deliberately absent: a row is found by its shape, so any test can be read.
 */

export const LETTER = '[A-Za-zÀ-ÖØ-öø-ÿµμ]';

const joinAlternatives = (words: string): string =>
  `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, '[ -]?')})`;

/** Builds a pattern from space-separated regular expressions. `_` is an optional space or hyphen. */
const createPattern = (prefix: string, words: string, suffix: string): RegExp =>
  new RegExp(`${prefix}${joinAlternatives(words)}${suffix}`, 'i');

const WORD_END = `(?!${LETTER})`;

export const COLUMN_TITLES = {
  ignored: createPattern(
    '^',
    `previous prior last historic\\w* vorwerte? vorbefunde? anterior(?:es)? previo
     (?:test_)?method\\w* método technology technique lab labor site performed comments?
     kommentar bemerkung\\w* remarks? notes? date datum fecha time specimen sample material
     muestra (?:test_)?code loinc gra(?:ph|f)i\\w*`,
    WORD_END,
  ),
  value: createPattern('^', 'in_range out_of_range (?:test_)?results? test_value', WORD_END),
  range: createPattern(
    '\\b',
    `ref(?!\\.?_(?:by|no|dr|doc)) referen\\w* range intervals? norm\\w* limits? expected richtwerte? sollwerte? \\w*bereich
     rango intervalos?`,
    WORD_END,
  ),
  unit: createPattern('^', 'units? uom einheit(?:en)? dimension unidad(?:es)?', WORD_END),
  flag: createPattern('^', 'flags? status abnormal interpretation bewertung', WORD_END),
  test: createPattern(
    '^',
    `tests? investigations? analytes? analyt analys[ei][sn]? components? parameters? examinations?
     assay description name (?:bio)?markers? untersuchung(?:en)? bezeichnung pruebas? an[aá]lisis
     examen determinaci[oó]n(?:es)? par[aá]metros? estudio`,
    WORD_END,
  ),
};

export const VALUE_TITLE = createPattern(
  '\\b',
  `results? values? observed observation findings? current level ergebnis(?:se)? (?:mess)?werte?
   resultat befund aktuell resultados? valor(?:es)?`,
  WORD_END,
);

export const FLAG = joinAlternatives(
  `HH? LL? A N [*!↑↓▲▼⬆⬇]+ [Hh]igh HIGH HI [Ll]ow LOW LO [Nn]ormal NORMAL [Aa]bnormal ABNORMAL
   [Cc]ritical CRITICAL [Bb]orderline [Hh]och [Nn]iedrig [Ee]rhöht [Ee]rniedrigt [Aa]lto [Bb]ajo`,
);

export const QUALITATIVE_RESULT = joinAlternatives(
  `(?:weakly_|schwach_)?(?:posi|nega)tiv[eoa]? neg\\.? pos\\.? (?:non?_|nicht_)?rea[ck]tiv[eoa]?
   (?:not_|none_|no_|un)?detect(?:ed|able|ado) (?:nicht_)?(?:nachweisbar|nachgewiesen)
   (?:non_|not_)?immune equivocal indeterminate grenzwertig absent present ausente nil trace
   no_growth`,
);

export const UNIT_DENOMINATOR = joinAlternatives(
  `[dmµμunpfc]?l [mµμu]?mol [mk]?g cu\\.?_mm c\\.?mm mm[3³]? min hr? hour 1st_h(?:ou)?r std 24_h(?:rs?)?
   d die day [hl]pf co ery 100_(?:wbcs?|ml|leu[ck]\\w*)`,
);

export const SIMPLE_UNIT = joinAlternatives(
  `(?:m?gm?|vol\\.?)?_% ‰ fl pg [mµμun]?g [mk]?[iu]?u s secs? seconds sek\\.? min mm mmhg kpa ml cumm ratio index coi
   titer titre µm³`,
);

export const RANGE_LABEL = createPattern(
  '^',
  'ref\\.?(?:erence)?(?:_range|_interval)? normal(?:_range|_value|(?=:)) range referenz(?:bereich)?',
  ':?\\s+',
);

/** Labels of the patient block, the letterhead and the footer. */
export const METADATA_LABEL = createPattern(
  '^',
  `patient\\w* mrs? ms herr frau www https? name age sex(?!_hormone) gender dob d\\.o\\.b date born birth\\w* weight height phone tel telephone
   fax mobile e-?mail page address suite room p\\.?o\\.?_box zip id uhid mrn npi nhs acc(?:ession|ount|t)
   order\\w* requisition invoice barcode lab_(?:no|id|director) reg ref referr\\w+ physician doctor dr
   provider client specimen sample collect\\w+ received report\\w* printed registered status tat
   method\\w* instruments? fasting(?=:?$) dose medication version alter geschlecht geb geburts\\w+
   telefon seite datum auftrag\\w* eingang\\w* (?:ent|ab)nahme\\w* befund\\w* material einsender arzt
   gewicht größe plz iban paciente nombre edad sexo fecha tel[eé]fono p[aá]gina muestra m[eé]dico`,
  WORD_END,
);

export const NOTES_HEADING = createPattern(
  '^[^A-Za-z]*(?:clinical |important )?',
  `interpretations? notes? comments? remarks? instructions? significance disclaimer end_of_report
   beurteilung kommentar hinweise? bemerkung(?:en)? mit_freundlichen observaciones comentarios?
   interpretaci[oó]n notas?`,
  WORD_END,
);

const GROUP_WORD = joinAlternatives(
  `(?:early|mid|late)? (?:fe)?males? (?:wo)?men adults? child(?:ren)? follicular luteal ovulat\\w+
   mid_cycle (?:pre|post|peri)?_menopaus\\w+ (?:non_)?pregnant trimester phase peak first second third
   1st 2nd 3rd (?:in)?sufficien\\w+ deficien\\w+ toxic\\w* optimal desirable borderline near above very
   high low normal moderate average risk (?:non|pre)?_diabet\\w+ target goal range reference years?
   männer frauen follikel\\w* luteal\\w* mittzyk\\w+ mangel hombres mujeres fase folicular l[uú]tea`,
);

/** A name made only of these words labels a line of a reference table, not a test. */
export const REFERENCE_GROUP = new RegExp(`^(?:${GROUP_WORD}|\\d+)$`, 'i');

export const SECTION_HEADING = createPattern(
  '',
  `panel profile? function studies tests screen(?:ing)? differential indices chemistry chemie examination
   olog(?:y|ie|[ií]a) blutbild werte diagnostik :`,
  '(?: \\(.*\\))?$',
);

/** The method that many labs print under a test's name. */
export const METHOD_NOTE = createPattern(
  '^\\(?(?:(?:serum|plasma), ?)?',
  `method\\w* calculated berechnet e?clia cmia elisa elfa [er]ia hplc ise lc-ms\\S* pcr
   \\w*(?:metry|metric|metrie) \\w*luminescen\\w+ immunoassay electrical enzymatic microscopy`,
  WORD_END,
);

/** A last word that shows that the phrase goes on. */
export const TRAILING_CONNECTIVE = createPattern(
  '(?:^|\\s)',
  `of to than is are was were be above below over under at for with and or the by from between about
   within von bis ab unter über bei als und mit für ist de del con y entre`,
  '$',
);

/** In order of preference: a result belongs to the day on which the sample was taken. */
export const DATE_LABELS = [
  createPattern(
    '',
    `collect drawn taken sampl(?:ed|ing) (?:sample|specimen)_date of_(?:sample|specimen) entnahme
     abnahme entnommen toma extracci`,
    '',
  ),
  createPattern('', 'receiv regist order service eingang auftrag recepci ingreso', ''),
  createPattern('', 'report result befund ausgang informe date datum fecha', ''),
];

export const BIRTH_LABEL = createPattern('', 'birth born \\bd\\.?o\\.?b \\bgeb nacim \\*\\s*$', '');

export const MONTH_NAMES = [
  'jan|ene|jän',
  'feb',
  'mar|mär|mrz',
  'apr|abr',
  'may|mai',
  'jun',
  'jul',
  'aug|ago',
  'sep',
  'oct|okt',
  'nov',
  'dec|dez|dic',
].map((prefixes) => new RegExp(`^(?:${prefixes})`, 'i'));
