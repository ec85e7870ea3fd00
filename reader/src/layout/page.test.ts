import { expect, test } from "vitest";
import { rowsIn } from "./typewritten";

test("values in and out of range, with notes between the rows", () => {
  const page = `
  Test Name                    In Range    Out Of Range    Reference Range        Lab
  LIPID PANEL
    CHOLESTEROL, TOTAL                     212 H           <200 mg/dL             KQ
    HDL CHOLESTEROL            55                          > OR = 40 mg/dL        KQ
    LDL-CHOLESTEROL                        131 H           mg/dL (calc)           KQ
        Reference range: <100

        Desirable range <100 mg/dL for primary prevention;
        <70 mg/dL for patients with CHD or diabetic patients
        with > or = 2 CHD risk factors.
    CHOL/HDLC RATIO            3.9                         <5.0 (calc)            KQ
    BUN/CREATININE RATIO       NOT APPLICABLE              6-22 (calc)
    HEMOGLOBIN A1c             5.4                         <5.7 % of total Hgb    KQ
    SEX HORMONE BINDING
     GLOBULIN                  31                          10-50 nmol/L
    eGFR NON-AFR. AMERICAN     92                          > OR = 60 mL/min/1.73m2
    VITAMIN D,25-OH,TOTAL,IA   34                          30-100 ng/mL
        Vitamin D Status         25-OH Vitamin D:
        Deficiency:                    <20 ng/mL
        Insufficiency:             20 - 29 ng/mL
        Optimal:                 > or = 30 ng/mL
    ABSOLUTE NEUTROPHILS       3245                        1500-7800 cells/uL
    ABO GROUP                  O
    RH TYPE                    RH(D) POSITIVE`;
  expect(rowsIn(page)).toEqual([
    "CHOLESTEROL, TOTAL = 212 mg/dL [, 200]",
    "HDL CHOLESTEROL = 55 mg/dL [40, ]",
    "LDL-CHOLESTEROL = 131 mg/dL [, 100] ?range",
    "CHOL/HDLC RATIO = 3.9 [, 5]",
    "HEMOGLOBIN A1c = 5.4 % of total Hgb [, 5.7]",
    "SEX HORMONE BINDING GLOBULIN = 31 nmol/L [10, 50]",
    "eGFR NON-AFR. AMERICAN = 92 mL/min/1.73m2 [60, ]",
    "VITAMIN D,25-OH,TOTAL,IA = 34 ng/mL [30, 100]",
    "ABSOLUTE NEUTROPHILS = 3245 cells/uL [1500, 7800]",
    'ABO GROUP = "O" ?value',
    'RH TYPE = "RH(D) POSITIVE"',
  ]);
});

test("codes, ranges before values, and previous results", () => {
  const page = `
  Analyse              Referenzbereich    Einheit     Ergebnis       Vorwert
  LEUK  Leukozyten     3,9 - 10,2         /nl         11,4 +         8,1
  GGT   Gamma-GT       - 60               U/l         23             25
  HB    Hämoglobin     13,5 - 17,2        g/dl        12,9 (-)       14,0
  CRP   CRP            < 5                mg/l        < 0,6          1,2
  FERR  Ferritin       30 - 400           ng/ml                      88
  TSH   TSH basal      0,27 - 4,20        µIU/ml      1,250`;
  expect(rowsIn(page)).toEqual([
    "Leukozyten = 11.4 /nl [3.9, 10.2]",
    "Gamma-GT = 23 U/l [, 60]",
    "Hämoglobin = 12.9 g/dl [13.5, 17.2]",
    'CRP = "< 0,6" mg/l [, 5]',
    "TSH basal = 1.25 µIU/ml [0.27, 4.2]",
  ]);
});

test("dotted lines, two quantities and a second unit", () => {
  const page = `
  Leucocytes ............   6,20 G/L                       (4,00-10,00)      5,90
  Polynucléaires neutrophiles   55,0 %   soit   3,41 G/L   (1,50-7,00)       3,10
  Lymphocytes ...........   33,0 % soit 2 046 /mm3         (1 000 à 4 000)
  Créatinine ............   8,1 mg/L                       (6,7-11,7)
                            72 µmol/L                      (59-104)
  DFG (CKD-EPI) .........   Sup. à 90 mL/min/1,73m²`;
  expect(rowsIn(page)).toEqual([
    "Leucocytes = 6.2 G/L [4, 10]",
    "Polynucléaires neutrophiles = 55 %",
    "Polynucléaires neutrophiles = 3.41 G/L [1.5, 7]",
    "Lymphocytes = 33 %",
    "Lymphocytes = 2046 /mm3 [1000, 4000]",
    "Créatinine = 8.1 mg/L [6.7, 11.7]",
    'DFG (CKD-EPI) = "Sup. à 90" mL/min/1,73m²',
  ]);
});

test("numbered rows, colons and results in words", () => {
  const page = `
  Patient Name : Mr. RAVI KUMAR                 Age/Sex : 45 Yrs / Male
  Sr.  Investigation            Result          Unit         Normal Range
  1    Haemoglobin          :   11.2            gm%          M: 13-17, F: 12-15
  2    Total W.B.C. Count   :   7,800           /cumm        4,000 - 11,000
  3    Platelet Count       :   2.5             Lakhs/cumm   1.5 - 4.5
  4    Eosinophils          :   02              %            01 - 06
  5    Basophils            :   00              %            00 - 01
  6    E.S.R.               :   18              mm/1st hr.   Upto 15
  7    Blood Group          :   "B" Positive
  8    S. Typhi "O"         :   1:80                         < 1:80
  9    RBC Morphology       :   Normocytic Normochromic
  URINE ROUTINE
  10   Pus Cells            :   2-3             /hpf         0-5
  11   Epithelial Cells     :   1 - 2 /hpf
  12   Colour               :   Pale Yellow
  13   Sugar                :   Nil                          Nil
  14   Albumin              :   Present (+)                  Absent
  15   Quantity             :   20              ml
  16   Reaction             :   Acidic`;
  expect(rowsIn(page)).toEqual([
    "Haemoglobin = 11.2 gm% [13, 17] ?range",
    "Total W.B.C. Count = 7800 /cumm [4000, 11000]",
    "Platelet Count = 2.5 Lakhs/cumm [1.5, 4.5]",
    "Eosinophils = 2 % [1, 6]",
    "Basophils = 0 % [0, 1]",
    "E.S.R. = 18 mm/1st hr. [, 15]",
    'Blood Group = ""B" Positive"',
    'S. Typhi "O" = "1:80"',
    'RBC Morphology = "Normocytic Normochromic" ?value',
    'Pus Cells = "2-3" /hpf [0, 5] in urine',
    'Epithelial Cells = "1 - 2" /hpf in urine',
    'Colour = "Pale Yellow" in urine',
    'Sugar = "Nil" in urine',
    'Albumin = "Present (+)" in urine',
    "Quantity = 20 ml in urine",
    'Reaction = "Acidic" in urine',
  ]);
});

test("one block per test, and units in the header", () => {
  const page = `
  #GLICOSE
   Material: Soro          Método: Enzimático
   RESULTADO: 92 mg/dL                  VALORES DE REFERÊNCIA: 70 a 99 mg/dL
   Resultados anteriores: 10/01/2023 - 88 mg/dL

  #HORMÔNIO TIREOESTIMULANTE (TSH)
   Resultado..........: 2,15 µUI/mL
   Valor de referência: de 0,48 a 5,60 µUI/mL

  #LEUCOGRAMA
                        %        /mm3         %           /mm3
   Segmentados          58       3.770        40 a 70     1.800 a 7.000
   Linfócitos           32       2.080        20 a 45     1.000 a 4.000`;
  expect(rowsIn(page)).toEqual([
    "GLICOSE = 92 mg/dL [70, 99]",
    "HORMÔNIO TIREOESTIMULANTE (TSH) = 2.15 µUI/mL [0.48, 5.6]",
    "Segmentados = 58 % [40, 70]",
    "Segmentados = 3770 /mm3 [1800, 7000]",
    "Linfócitos = 32 % [20, 45]",
    "Linfócitos = 2080 /mm3 [1000, 4000]",
  ]);
});

test("cards side by side, with values over a bar", () => {
  const page = `
  #Sodium                                 Potassium
   Normal range: 135 - 145 mmol/L         Normal range: 3.5 - 5.1 mmol/L

  #          139                                            5.4  High
       135         145                        3.5       5.1

  #Glucose                                eGFR
   Normal range: 70 - 99 mg/dL            Normal value: >60 mL/min
                                          Value
  #          101                          >90
       70          99`;
  expect(rowsIn(page)).toEqual([
    "Sodium = 139 mmol/L [135, 145]",
    "Potassium = 5.4 mmol/L [3.5, 5.1]",
    "Glucose = 101 mg/dL [70, 99]",
    'eGFR = ">90" mL/min [60, ]',
  ]);
});

test("cards one under another", () => {
  const page = `
  Hemoglobin
  13.2 g/dL
  Reference: 12 - 16

  Vitamin D                      Low
  18 ng/mL
  30 - 100 ng/mL

  Ferritin
  Normal
  55
  ng/mL`;
  expect(rowsIn(page)).toEqual([
    "Hemoglobin = 13.2 g/dL [12, 16]",
    "Vitamin D = 18 ng/mL [30, 100]",
    "Ferritin = 55 ng/mL",
  ]);
});

test("large values beside labelled ranges", () => {
  const page = `
  #Ferritin, S                                                    SDL
                                              Reference Value
  #412 mcg/L                                  24-336
   High

  #Thyroperoxidase Ab, S                                          SDL
  #<0.3 IU/mL                                 Reference Value
                                              <9.0`;
  expect(rowsIn(page)).toEqual(["Ferritin, S = 412 mcg/L [24, 336]", 'Thyroperoxidase Ab, S = "<0.3" IU/mL [, 9]']);
});

test("a method column, and ranges listed under the row", () => {
  const page = `
  TEST NAME                          TECHNOLOGY     VALUE     UNITS
  25-OH VITAMIN D (TOTAL)            C.L.I.A        18.2      ng/ml
  Reference Range :
  DEFICIENCY : <20 ng/ml
  INSUFFICIENCY : 20-<30 ng/ml
  SUFFICIENCY : 30-100 ng/ml
  TOXICITY : >100 ng/ml
  Method : FULLY AUTOMATED CHEMI LUMINESCENT IMMUNO ASSAY
  IRON                               PHOTOMETRY     71        µg/dl
  Reference Range :
  Male : 65 - 175
  Female : 50 - 170`;
  expect(rowsIn(page)).toEqual(["25-OH VITAMIN D (TOTAL) = 18.2 ng/ml [30, 100] ?range", "IRON = 71 µg/dl ?range"]);
});

test("ranges in brackets, on the next line and in words", () => {
  const page = `
  #Vitamin B1, Whole Blood          64 nmol/L   L       (Ref Interval: 70-180)
   INTERPRETIVE INFORMATION: Vitamin B1
   This assay measures the concentration of thiamine diphosphate, about 90 percent of it.
  #Zinc, Serum                      81.0 ug/dL
                                    (Ref Interval: 60.0-120.0)
  #Lyme Antibody Index              0.45 IV
                                    0.90 IV or less ...... Negative
                                    0.91-1.09 IV ......... Equivocal
                                    1.10 IV or greater ... Positive`;
  expect(rowsIn(page)).toEqual([
    "Vitamin B1, Whole Blood = 64 nmol/L [70, 180]",
    "Zinc, Serum = 81 ug/dL [60, 120]",
    "Lyme Antibody Index = 0.45 IV [, 0.9] ?range",
  ]);
});

test("limits in columns of their own", () => {
  const page = `
  Badanie            Wynik     Jedn.     MIN      MAX     Flaga
  Leukocyty (WBC)    6,52      tys/µl    4,00     10,00
  CRP (ICD-9: I81)   12,1      mg/l               5,0     H
  HDL                61        mg/dl     40`;
  expect(rowsIn(page)).toEqual([
    "Leukocyty (WBC) = 6.52 tys/µl [4, 10]",
    "CRP (ICD-9: I81) = 12.1 mg/l [, 5]",
    "HDL = 61 mg/dl [40, ]",
  ]);
});

test("a value between its limits", () => {
  const page = `
  Test          Low      Result     High      Units
  Glucose       70       88         99        mg/dL
  Sodium        135      140        145       mmol/L`;
  expect(rowsIn(page)).toEqual(["Glucose = 88 mg/dL [70, 99]", "Sodium = 140 mmol/L [135, 145]"]);
});

test("a column of ranges for each sex", () => {
  const page = `
  Sex: Female
  Test           Result    Units     Male          Female
  Hemoglobin     12.9      g/dL      13.5-17.5     12.0-15.5
  Hematocrit     39        %         41-53         36-46`;
  expect(rowsIn(page)).toEqual(["Hemoglobin = 12.9 g/dL [12, 15.5] ?range", "Hematocrit = 39 % [36, 46] ?range"]);
});

test("values before names", () => {
  const page = `
  5.4 mmol/L      Glucose        3.9 - 5.6
  141 mmol/L      Sodium         135 - 145
  4.1 mmol/L      Potassium      3.5 - 5.1`;
  expect(rowsIn(page)).toEqual([
    "Glucose = 5.4 mmol/L [3.9, 5.6]",
    "Sodium = 141 mmol/L [135, 145]",
    "Potassium = 4.1 mmol/L [3.5, 5.1]",
  ]);
});

test("two tables side by side, one with a heading", () => {
  const page = `
  Glucose     88    mg/dL   70-99      Calcium      9.4   mg/dL   8.6-10.2
  Urea        28    mg/dL   15-45      Zorbium      31    ng/mL   <48
  ELECTROLYTES                         Albumin      4.4   g/dL    3.5-5.2
  Sodium      140   mmol/L  135-145`;
  expect(rowsIn(page)).toEqual([
    "Glucose = 88 mg/dL [70, 99]",
    "Calcium = 9.4 mg/dL [8.6, 10.2]",
    "Urea = 28 mg/dL [15, 45]",
    "Zorbium = 31 ng/mL [, 48]",
    "Albumin = 4.4 g/dL [3.5, 5.2]",
    "Sodium = 140 mmol/L [135, 145]",
  ]);
});

test("a column for each test", () => {
  const page = `
  Date          Hb      WBC     Platelets    Creatinine
                g/dL    10^9/L  10^9/L       mg/dL
  12/03/2024    13.1    6.2     250          0.9
  15/04/2024    12.8    7.0     231          1.0`;
  expect(rowsIn(page)).toEqual([
    "Hb = 13.1 g/dL",
    "WBC = 6.2 10^9/L",
    "Platelets = 250 10^9/L",
    "Creatinine = 0.9 mg/dL",
    "Hb = 12.8 g/dL",
    "WBC = 7 10^9/L",
    "Platelets = 231 10^9/L",
    "Creatinine = 1 mg/dL",
  ]);
});

test("a labelled line for each field", () => {
  const page = `
  Test: Glucose, fasting
  Result: 5.2
  Unit: mmol/L
  Reference range: 3.9 - 5.6

  Test: Ferritin
  Result: 41
  Unit: ug/L
  Reference range: 15 - 150`;
  expect(rowsIn(page)).toEqual(["Glucose, fasting = 5.2 mmol/L [3.9, 5.6]", "Ferritin = 41 ug/L [15, 150]"]);
});

test("an analyser's slip", () => {
  const page = `
  WBC     6.52  [10^3/uL]
  RBC     4.10 -  [10^6/uL]
  HGB     12.1  [g/dL]
  NEUT    3.81  [10^3/uL]    58.4  [%]
  LYMPH   2.01  [10^3/uL]    30.8  [%]
  Lymph#  2.1 x10^9/L   0.8-4.0
  Gran%   H 75.2 %      50.0-70.0`;
  expect(rowsIn(page)).toEqual([
    "WBC = 6.52 10^3/uL",
    "RBC = 4.1 10^6/uL",
    "HGB = 12.1 g/dL",
    "NEUT = 3.81 10^3/uL",
    "NEUT = 58.4 %",
    "LYMPH = 2.01 10^3/uL",
    "LYMPH = 30.8 %",
    "Lymph# = 2.1 x10^9/L [0.8, 4]",
    "Gran% = 75.2 % [50, 70]",
  ]);
});

test("results listed in a letter", () => {
  const page = `
  Laboratory results:
  - Hemoglobin: 9.8 g/dL (low; reference 12.0-15.5)
  - Ferritin: 8 ng/mL (ref 15-150)
  • ESR 42 mm/hr (H) [0-20]
  3. ANA: 1:320, speckled
  BP 128/82 mmHg   Pulse 72 bpm   Weight 81 kg
  Methotrexate 15 mg weekly
  Folic acid 1 mg daily`;
  expect(rowsIn(page)).toEqual([
    "Hemoglobin = 9.8 g/dL [12, 15.5]",
    "Ferritin = 8 ng/mL [15, 150]",
    "ESR = 42 mm/hr [0, 20]",
    'ANA = "1:320"',
  ]);
});

test("a dipstick", () => {
  const page = `
  URINALYSIS
  Color            YELLOW            YELLOW
  pH               6.0               5.0-8.0
  Protein          30 mg/dL (1+)     NEGATIVE
  Ketones          TRACE   A         NEGATIVE
  Blood            ++                Negative
  Leukocytes       +                 Negative
  Nitrite          (-)
  WBC              0-5               < OR = 5 /HPF
  RBC              NONE SEEN         < OR = 2 /HPF
  Urobilinogen     0.2               0.2-1.0 E.U./dL`;
  expect(rowsIn(page)).toEqual([
    'Color = "YELLOW" in urine',
    "pH = 6 [5, 8] in urine",
    "Protein = 30 mg/dL in urine",
    'Ketones = "TRACE" in urine',
    'Blood = "++" in urine',
    'Leukocytes = "+" in urine',
    'Nitrite = "(-)" in urine',
    'WBC = "0-5" /HPF [, 5] in urine',
    'RBC = "NONE SEEN" /HPF [, 2] in urine',
    "Urobilinogen = 0.2 E.U./dL [0.2, 1] in urine",
  ]);
});

test("names in two scripts, over a table of bands", () => {
  const page = `
  HbA1c 糖化血红蛋白          6.8 %    51 mmol/mol
  * Glucose  葡萄糖           7.2      mmol/L     (3.9 - 6.0)
  Urine Albumin             12.0     mg/L
  Alb/Creat Ratio           1.2      mg/mmol    (< 3.5)
  Specimen type             Fasting
  Category        HbA1c (NGSP)     HbA1c (IFCC)
  Normal          < 5.7 %          < 39 mmol/mol
  Prediabetes     5.7 - 6.2 %      39 - 44 mmol/mol
  Diabetes        >= 6.3 %         >= 45 mmol/mol`;
  expect(rowsIn(page)).toEqual([
    "HbA1c 糖化血红蛋白 = 6.8 %",
    "HbA1c 糖化血红蛋白 = 51 mmol/mol",
    "Glucose = 7.2 mmol/L [3.9, 6]",
    "Urine Albumin = 12 mg/L in urine",
    "Alb/Creat Ratio = 1.2 mg/mmol [, 3.5] in urine",
  ]);
});

test("vital signs and doses are no results", () => {
  const page = `
  Vital signs
  Heart rate         72 /min      60 - 100
  Temperature        36.8 °C      36.1 - 37.2
  Oxygen saturation  98 %         95 - 100
  Pain score         2
  Medications
  Potassium chloride   20 mEq     1 tablet daily
  Vitamin D3           1000 IU
  Insulin glargine     100 units/mL    20 units at night
  Iron sucrose         20 mg/mL`;
  expect(rowsIn(page)).toEqual([]);
});

test("rows named by their time", () => {
  const page = `
  GLUCOSIO
  Basale       88 mg/dl     60 - 100
  30 min       150 mg/dl
  120'         118 mg/dl    fino a 140`;
  expect(rowsIn(page)).toEqual([
    "GLUCOSIO Basale = 88 mg/dl [60, 100]",
    "GLUCOSIO 30 min = 150 mg/dl",
    "GLUCOSIO 120' = 118 mg/dl [, 140]",
  ]);
});

test("a heart scan has no results", () => {
  const page = `
  Measurement        Value       Normal Range
  LVIDd              4.8 cm      3.9 - 5.3
  EF                 61 %        55 - 70`;
  expect(rowsIn(page)).toEqual([]);
});

test("a bill has no results", () => {
  const page = `
  Invoice
  Test          Qty     Price
  Glucose       1       12.50
  Ferritin      1       21.00
  TSH           1       18.00`;
  expect(rowsIn(page)).toEqual([]);
});

test("a chart's scales are no results", () => {
  const page = `
  Estradiol
  150
  100
  50
  pg/mL
  MCH    28.4   pg   27-33      0    100    200    300 fL`;
  expect(rowsIn(page)).toEqual(["MCH = 28.4 pg [27, 33]"]);
});

test("wrapped names and ranges, between a heading and a method", () => {
  const page = `
  Test                  Result   Unit    Range
# Haematology
  Mean corpuscular      29.1     pg      27.0 -
  haemoglobin                            33.0
  Ferritin              41       ug/L    15 - 150
  (Immunoassay)`;
  expect(rowsIn(page)).toEqual(["Mean corpuscular haemoglobin = 29.1 pg [27, 33]", "Ferritin = 41 ug/L [15, 150]"]);
});

test("a percentage and a count under headings, with one range", () => {
  const page = `
  Test          Absolute    %       Range
  Neutrophils   6715        79      2060-10600 /uL`;
  expect(rowsIn(page)).toEqual(["Neutrophils = 6715 /uL [2060, 10600]", "Neutrophils = 79 %"]);
});

test("a verdict beside its number", () => {
  expect(rowsIn("Rheumatoid factor   positive   36 IU/mL   <14")).toEqual(["Rheumatoid factor = 36 IU/mL [, 14]"]);
});
