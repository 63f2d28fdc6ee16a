/** Invented reports in the layouts that labs print. Each expected row is test | value | unit | range. */
export const REPORTS = {
  'a hormone panel with ranges by cycle phase': {
    text: `
      Lakeside Endocrine Laboratory          12 Harbour Road, Unit 4
      Patient: Sam Example                   Date of birth: 14/03/1991
      Collected: 21/12/2026 08:10            Reported: 23/12/2026

      Test                        Result     Units      Reference range
      Estradiol (E2)              164        pg/mL      Follicular: 12.5 - 166
                                                        Luteal: 43.8 - 211
                                                        Postmenopausal: <54.7
      Testosterone, total         0.42       nmol/L     0.3 - 1.7
      LH                          <0.1       IU/L       1.7 - 8.6
      Prolactin                   312        mIU/L      102 - 496
      Free androgen index         0.8
      17-OH Progesterone          1.9        nmol/L     up to 6.0

      Interpretation
      Postmenopausal              <54.7      pg/mL
      Values above 400 pg/mL
      Please repeat in 12 weeks. Call 020 7946 0000 with questions.
      Page 1 of 1`,
    date: '2026-12-21',
    rows: [
      'Estradiol (E2) | 164 | pg/mL | Follicular: 12.5 - 166; Luteal: 43.8 - 211; Postmenopausal: <54.7',
      'Testosterone, total | 0.42 | nmol/L | 0.3 - 1.7',
      'LH | <0.1 | IU/L | 1.7 - 8.6',
      'Prolactin | 312 | mIU/L | 102 - 496',
      'Free androgen index | 0.8 |  | ',
      '17-OH Progesterone | 1.9 | nmol/L | up to 6.0',
    ],
  },
  'a German report with decimal commas': {
    text: `
      Labor am Stadtpark                     Parkstraße 12-14, 10115 Berlin
      Telefon 030 1234-5678
      Muster, Kim  geb. 02.05.1988           Befunddatum: 06.01.2027
      Eingang: 05.01.2027                    Entnahme: 04.01.27 07:45

      Untersuchung            Ergebnis       Einheit    Referenzbereich    Vorwert
      Hämatologie
      Leukozyten              6,8            /nl        3,9 - 10,2         7,1
      Erythrozyten            4,61           Mio./µl    3,90 - 5,20        4,55
      Hämoglobin              11,2 -         g/dl       12,0 - 15,6        12,4
      Endokrinologie
      TSH basal               <0,05    --    mU/l       0,27 - 4,20        0,31
      Östradiol               1.204,5  +     pmol/l     bis 854            611
      GFR (CKD-EPI)           98             ml/min/1,73m²  > 60
      Ferritin                               µg/l       15 - 150           44
      HIV 1/2 Ak/p24-Ag       negativ                   negativ

      Beurteilung: Kontrolle in 6 Wochen empfohlen.
      Seite 1 von 1`,
    date: '2027-01-04',
    rows: [
      'Leukozyten | 6,8 | /nl | 3,9 - 10,2',
      'Erythrozyten | 4,61 | Mio./µl | 3,90 - 5,20',
      'Hämoglobin | 11,2 | g/dl | 12,0 - 15,6',
      'TSH basal | <0,05 | mU/l | 0,27 - 4,20',
      'Östradiol | 1.204,5 | pmol/l | bis 854',
      'GFR (CKD-EPI) | 98 | ml/min/1,73m² | > 60',
      'HIV 1/2 Ak/p24-Ag | negativ |  | negativ',
    ],
  },
  'flags before and after the value': {
    text: `
      Date collected: Jan 4, 2027
      Test                  Result           Units      Reference
      Potassium          H  5.6              mmol/L     3.5-5.1
      Sodium                L 131            mmol/L     136-145
      Glucose               112 H            mg/dL      70-99
      Ferritin              8L               ng/mL      15-150
      ALT                   *61              U/L        0-44
      Vitamin D             18.2   Low       ng/mL      30-100
      Vitamin A             41 (H)           ug/dL      20-40
      Urea                  4.1              mmol/L   Normal  2.5-7.8
      HbA1c                 5.9% ↑                      4.8-5.6`,
    date: '2027-01-04',
    rows: [
      'Potassium | 5.6 | mmol/L | 3.5-5.1',
      'Sodium | 131 | mmol/L | 136-145',
      'Glucose | 112 | mg/dL | 70-99',
      'Ferritin | 8 | ng/mL | 15-150',
      'ALT | 61 | U/L | 0-44',
      'Vitamin D | 18.2 | ng/mL | 30-100',
      'Vitamin A | 41 | ug/dL | 20-40',
      'Urea | 4.1 | mmol/L | 2.5-7.8',
      'HbA1c | 5.9 | % | 4.8-5.6',
    ],
  },
  'the range before the unit, without a header': {
    text: `
      Name                  Kim Example                 Ref. by     Riverside Clinic
      Sample taken 4 January 2027
      Haemoglobin           138        (115 - 165)      g/L
      White cell count      6.2        (4.0 - 11.0)     x10^9/L
      Cholesterol           4.9        <5.0             mmol/L
      Vitamin B12           412        197  -  771      ng/L
      INR                   1.0        0.8 - 1.2`,
    date: '2027-01-04',
    rows: [
      'Haemoglobin | 138 | g/L | 115 - 165',
      'White cell count | 6.2 | x10^9/L | 4.0 - 11.0',
      'Cholesterol | 4.9 | mmol/L | <5.0',
      'Vitamin B12 | 412 | ng/L | 197 - 771',
      'INR | 1.0 |  | 0.8 - 1.2',
    ],
  },
  'range and unit before the value': {
    text: `
      Fecha de toma: 4 de enero de 2027
      Prueba               Valores de referencia    Unidades    Resultado
      Colesterol total     < 200                    mg/dL       182
      Progesterona         0,2 - 1,5                ng/mL       0,9`,
    date: '2027-01-04',
    rows: ['Colesterol total | 182 | mg/dL | < 200', 'Progesterona | 0,9 | ng/mL | 0,2 - 1,5'],
  },
  'wrapped test names between headings and methods': {
    text: `
      Test                        Result     Unit       Range
      HORMONES
      Sex hormone binding         58         nmol/L     32 - 128
      globulin (SHBG)
      Dehydroepiandrosterone
      Sulfate (DHEA-S)            210        ug/dL      99 - 340
      Anti-Müllerian Hormone
                                  2.4        ng/mL      1.0 - 3.5
      THYROID
      Thyroid Stimulating         1.8        mIU/L      0.4 - 4.0
      Hormone
      Free T4                     1.2        ng/dL      0.8 - 1.8
      (ECLIA)
      THYROID PEROXIDASE AB,
      SERUM                       9          IU/mL      <34
      Cortisol
      (ECLIA)                     310        nmol/L     133 - 537
      Lipids
      Triglycerides               88         mg/dL      <150`,
    date: null,
    rows: [
      'Sex hormone binding globulin (SHBG) | 58 | nmol/L | 32 - 128',
      'Dehydroepiandrosterone Sulfate (DHEA-S) | 210 | ug/dL | 99 - 340',
      'Anti-Müllerian Hormone | 2.4 | ng/mL | 1.0 - 3.5',
      'Thyroid Stimulating Hormone | 1.8 | mIU/L | 0.4 - 4.0',
      'Free T4 | 1.2 | ng/dL | 0.8 - 1.8',
      'THYROID PEROXIDASE AB, SERUM | 9 | IU/mL | <34',
      'Cortisol | 310 | nmol/L | 133 - 537',
      'Triglycerides | 88 | mg/dL | <150',
    ],
  },
  'text results': {
    text: `
      Specimen date: 2027-01-04
      Test                      Result           Unit     Reference
      Chlamydia trachomatis     Not detected              Not detected
      HIV Ag/Ab                 Non-Reactive              Non-Reactive
      RPR titer                 1:16                      <1:1
      Colour                    Pale yellow               Yellow
      Protein                   2+                        Negative
      Pus cells                 2-4              /hpf     0-5
      Urobilinogen              Normal                    Normal
      Blood group               A Rh positive

      *** End of report ***
      Laboratory Director       Alex Example`,
    date: '2027-01-04',
    rows: [
      'Chlamydia trachomatis | Not detected |  | Not detected',
      'HIV Ag/Ab | Non-Reactive |  | Non-Reactive',
      'RPR titer | 1:16 |  | <1:1',
      'Colour | Pale yellow |  | Yellow',
      'Protein | 2+ |  | Negative',
      'Pus cells | 2-4 | /hpf | 0-5',
      'Urobilinogen | Normal |  | Normal',
      'Blood group | A Rh positive |  | ',
    ],
  },
  'two result columns, with the unit after the range': {
    text: `
      DOB: 03/14/1985        Collected: 12/28/2026 / 09:12 EST
      Test Name                   In Range    Out Of Range    Reference Range          Lab
      LIPID PANEL
        CHOLESTEROL, TOTAL                    212 H           <200 mg/dL               EN
        HDL CHOLESTEROL           61                          > OR = 50 mg/dL          EN
        CHOL/HDLC RATIO           3.5                         <5.0 (calc)              EN
      WHITE BLOOD CELL COUNT      5.4                         3.8-10.8 Thousand/uL     EN
        Desirable range <100 mg/dL for primary prevention`,
    date: '2026-12-28',
    rows: [
      'CHOLESTEROL, TOTAL | 212 | mg/dL | <200',
      'HDL CHOLESTEROL | 61 | mg/dL | > OR = 50',
      'CHOL/HDLC RATIO | 3.5 |  | <5.0 (calc)',
      'WHITE BLOOD CELL COUNT | 5.4 | Thousand/uL | 3.8-10.8',
    ],
  },
  'the previous result beside the current one': {
    text: `
      Date Collected: 12/28/2026
      Test          Current Result and Flag    Previous Result and Date    Units       Reference Interval
      WBC           6.2                        8.6      11/23/2025         x10E3/uL    3.4-10.8
      Hematocrit    51.4      High             40.5     11/23/2025         %           37.5-51.0
      Neutrophils   58                         61       11/23/2025         %           Not Estab.`,
    date: '2026-12-28',
    rows: [
      'WBC | 6.2 | x10E3/uL | 3.4-10.8',
      'Hematocrit | 51.4 | % | 37.5-51.0',
      'Neutrophils | 58 | % | Not Estab.',
    ],
  },
  'a cumulative report with one column for each date': {
    text: `
      Analyse        Einheit    Normbereich    03.03.2026    04.01.2027    14.09.2026
      Testosteron    ng/ml      2,5 - 8,4      3,1           5,6           4,9
      Hämatokrit     %          40 - 52        43                          47`,
    date: '2027-01-04',
    rows: ['Testosteron | 5,6 | ng/ml | 2,5 - 8,4'],
  },
  'two tables side by side': {
    text: `
      Comprehensive metabolic panel
      Test        Result   Range        Test        Result   Range
      Sodium      140      136-145      ALT         22       0-44
      Chloride    101      98-107       AST         19       0-40`,
    date: null,
    rows: [
      'Sodium | 140 |  | 136-145',
      'Chloride | 101 |  | 98-107',
      'ALT | 22 |  | 0-44',
      'AST | 19 |  | 0-40',
    ],
  },
  'results written as running lines': {
    text: `
      Date: 15/12/2026
      Age: 34 years
      Weight: 70 kg
      Serum oestradiol level 412 pmol/L [45 - 854]
      Hematocrit: 41% (Reference: 36-46%)
      Vitamin D 25 OH 31 ng/mL 30 - 100
      CA 125 20 U/mL <35
      Uric acid 4.5 mg/dL Female: 2.3 - 6.1
      Ferritin.............. 44 µg/L
      Pregnancy test: negative
      Continue estradiol 2 mg
      We aim for a level of 400 pmol/L`,
    date: '2026-12-15',
    rows: [
      'Serum oestradiol level | 412 | pmol/L | 45 - 854',
      'Hematocrit | 41 | % | 36-46',
      'Vitamin D 25 OH | 31 | ng/mL | 30 - 100',
      'CA 125 | 20 | U/mL | <35',
      'Uric acid | 4.5 | mg/dL | Female: 2.3 - 6.1',
      'Ferritin | 44 | µg/L | ',
      'Pregnancy test | negative |  | ',
    ],
  },
};
