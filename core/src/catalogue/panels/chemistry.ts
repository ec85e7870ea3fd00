import { panel } from "../panel";

export const CHEMISTRY = panel("blood", [
  [
    "Glucose|GLU|Gluc|Blood glucose|Blood sugar|Glukose|Blutzucker|BZ|Glycémie|Glucosa|Glucemia|Glicemia|Glicose|Glucosio|Glukoza|Glukoz|Glikoz|Kan şekeri",
    "mg/dL g/L=2345-7; mmol/L=14749-6",
    "The amount of glucose, the body's main sugar, in the blood.",
  ],
  [
    "Fasting glucose|Fasting blood glucose|Fasting plasma glucose|Fasting blood sugar|FBS|FBG|FPG|Nüchternglukose|Nüchternblutzucker|Glukose nüchtern|Glucose nüchtern|Glycémie à jeun|Glucosa en ayunas|Glucosa basal|Glucemia basal|Glicose em jejum|Glicose jejum|Glicemia de jejum|Glicemia a digiuno|Glicemia basale|Glucose nuchter|Glukoza na czczo|Açlık kan şekeri|Açlık glukoz|AKŞ",
    "mg/dL g/L=1558-6; mmol/L=14771-0",
    "The amount of glucose in the blood after several hours without food.",
  ],
  [
    "Postprandial glucose|Glucose post prandial|Post prandial blood sugar|Glucose PP|Blood sugar PP|PPBS|Glycémie postprandiale|Glucosa postprandial|Glicemia pós-prandial|Glicemia postprandiale|Tokluk kan şekeri",
    "mg/dL g/L mmol/L",
    "The amount of glucose in the blood a set time after a meal.",
  ],
  [
    "Random glucose|Random blood sugar|Random blood glucose|RBS",
    "mg/dL mmol/L",
    "The amount of glucose in the blood, taken at any time of day.",
  ],
  [
    "Glucose, 1 hour|Glucose 1 h|Glucose 1 hr|Glucose 60 min|Glukose 60 min|Glucosa 60 min|Glukoza po 1 h",
    "mg/dL g/L mmol/L",
  ],
  [
    "Glucose, 2 hours|Glucose 2 h|Glucose 2 hr|Glucose 120 min|Glukose 120 min|Glucosa 120 min|Glukoza po 2 h",
    "mg/dL g/L mmol/L",
  ],
  [
    "HbA1c|Hb A1c|A1c|Hemoglobin A1c|Glycated hemoglobin|Glycosylated hemoglobin|Glycohemoglobin|Hämoglobin A1c|Hémoglobine glyquée|Hémoglobine A1c|Hemoglobina glicosilada|Hemoglobina glucosilada|Hemoglobina glicada|Hemoglobina A1c|Emoglobina glicata|Emoglobina glicosilata|Hemoglobina glikowana|Glikozile hemoglobin",
    "%=4548-4; mmol/mol=59261-8",
    "The share of hemoglobin that has glucose attached, which builds up over two to three months.",
  ],
  [
    "Estimated average glucose|eAG|Mean blood glucose|Average blood glucose|Mean plasma glucose|Mittlere Blutglukose|Glucosa media estimada|Glicemia média estimada|Glicose média estimada",
    "mg/dL=27353-2; mmol/L",
    "An average of blood glucose, worked out from HbA1c.",
  ],
  [
    "Fructosamine|FRU|Fruktosamin|Fructosamin|Fructosamina|Frutosamina|Fruttosamina|Fruktozamina",
    "µmol/L",
    "Blood proteins that have glucose attached, which builds up over two to three weeks.",
  ],
  ["Beta-hydroxybutyrate|BHB|BHBA|3-Hydroxybutyrate|Betahidroxibutirato", "mmol/L mg/dL"],
  [
    "Creatinine|CREA|Creat|Cre|Cr?|Kreatinin|Krea|Creatinin|Créatininémie|Creatinina|Creatininemia|Kreatinine|Kreatynina",
    "mg/dL mg/L=2160-0; µmol/L=14682-9",
    "Creatinine, a waste product of muscle that the kidneys filter from the blood.",
  ],
  [
    "eGFR|GFR|Estimated GFR|GFR estimated|Glomerular filtration rate|Estimated glomerular filtration rate|eGFR CKD-EPI|GFR CKD-EPI|eGFR CKD-EPI 2021|eGFRcreat|eGFR creatinine|eGFR using creatinine (CKD-EPI)|Glomeruläre Filtrationsrate|DFG|DFG estimé|DFG CKD-EPI|DFG estimé CKD-EPI|Filtrado glomerular CKD-EPI|TFG CKD-EPI|Velocità di filtrazione glomerulare|Débit de filtration glomérulaire|Filtrado glomerular|Filtrado glomerular estimado|Tasa de filtración glomerular|TFG|TFGe|Taxa de filtração glomerular|Filtrato glomerulare|VFG|eGFH|GFH",
    "mL/min/1.73m² mL/min",
    "An estimate of how much blood the kidneys filter each minute, worked out from creatinine, age and sex.",
  ],
  [
    "eGFR (MDRD)|GFR MDRD|DFG MDRD|MDRD",
    "mL/min/1.73m² mL/min",
    "An estimate of how much blood the kidneys filter each minute, by the MDRD formula.",
  ],
  ["eGFR (cystatin C)|GFR Cystatin C|eGFRcys", "mL/min/1.73m² mL/min"],
  ["eGFR (African American)|eGFR if Africn Am|eGFR if African American", "mL/min/1.73m² mL/min"],
  ["eGFR (non-African American)|eGFR if NonAfricn Am|eGFR non-Afr. American", "mL/min/1.73m² mL/min"],
  [
    "Creatinine clearance|CrCl|Kreatinin-Clearance|Clairance de la créatinine|Aclaramiento de creatinina|Depuración de creatinina|Clearance de creatinina|Kreatinineklaring|Klirens kreatyniny",
    "mL/min",
  ],
  [
    "Cystatin C|Cystatine C|Cistatina C|Cystatyna C|Sistatin C",
    "mg/L=33863-2",
    "Cystatin C, a small protein made by most cells that the kidneys filter from the blood.",
  ],
  [
    "Urea|Blood urea|Harnstoff|Urée|Ureia|Uremia|Ureum|Mocznik|Üre",
    "mg/dL g/L=3091-6; mmol/L=22664-7",
    "Urea, a waste product of protein that the liver makes and the kidneys remove.",
  ],
  [
    "Urea nitrogen|BUN|Blood urea nitrogen|Harnstoff-N|Harnstoff-Stickstoff|Azote uréique|Nitrógeno ureico|Nitrogênio ureico|Azoto ureico|Azot mocznikowy|Kan üre azotu|Üre azotu",
    "mg/dL=3094-0; mmol/L=14937-7",
    "The nitrogen in urea, a waste product of protein that the kidneys remove.",
  ],
  ["Azotemia", "mg/dL mmol/L"],
  [
    "BUN/creatinine ratio|BUN/CREA|BUN/Creat|Urea nitrogen/creatinine ratio|B/C ratio",
    "=3097-3",
    "Urea nitrogen divided by creatinine.",
  ],
  ["Urea/creatinine ratio"],
  [
    "Uric acid|Urate|UA?|URIC|Harnsäure|Acide urique|Uricémie|Ácido úrico|Uricemia|Urato|Urinezuur|Kwas moczowy|Ürik asit",
    "mg/dL mg/L=3084-1; µmol/L mmol/L=14933-6",
    "Uric acid, which forms when the body breaks down purines from cells and food.",
  ],
  [
    "Sodium|Na|Natrium|Natrémie|Sodio|Sodiemia|Sód|Sodyum",
    "mmol/L mEq/L=2951-2",
    "Sodium, a salt that helps to set the amount of water in the body.",
  ],
  [
    "Potassium|K|Kalium|Kaliémie|Potasio|Potássio|Potassiemia|Potas|Potasyum",
    "mmol/L mEq/L=2823-3",
    "Potassium, a salt that nerves, muscles and the heart use to pass signals.",
  ],
  [
    "Chloride|Cl|Chlorid|Chlore|Chlorures|Cloro|Cloruro|Cloreto|Cloremia|Chloor|Chlorki|Klor|Klorür",
    "mmol/L mEq/L=2075-0",
    "Chloride, a salt that takes part in the balance of water and acid.",
  ],
  [
    "Carbon dioxide|CO2|Total CO2|TCO2|Carbon dioxide, total|CO2 totale|Réserve alcaline",
    "mmol/L mEq/L=2028-9",
    "All the carbon dioxide in the blood, most of which is bicarbonate.",
  ],
  [
    "Anion gap|AGAP|Anionenlücke|Trou anionique|Brecha aniónica|Gap anionico|Luka anionowa|Anyon açığı",
    "mmol/L mEq/L=33037-3",
    "The difference between the main positive and negative salts in the blood.",
  ],
  [
    "Calcium|Ca?|Total calcium|Kalzium|Calcium gesamt|Calcémie|Calcio|Calcio total|Calcio totale|Calcemia|Wapń|Wapń całkowity|Kalsiyum",
    "mg/dL mg/L=17861-6; mmol/L=2000-8; mEq/L",
    "All the calcium in the blood, both free and bound to protein.",
  ],
  [
    "Corrected calcium|Adjusted calcium|Adjusted calcium concentration|Calcium korrigiert|Calcium corrigé|Calcio corregido|Cálcio corrigido|Calcio corretto|Calcium gecorrigeerd|Wapń skorygowany|Düzeltilmiş kalsiyum",
    "mg/dL mg/L mmol/L",
    "Calcium, adjusted by a formula for the amount of albumin.",
  ],
  [
    "Ionized calcium|Ionised calcium|iCa|Ca++|Ca2+|Calcium ionisiert|Calcium ionisé|Calcio iónico|Calcio ionizado|Calcio ionizzato|Wapń zjonizowany|İyonize kalsiyum",
    "mmol/L mg/dL",
    "The calcium in the blood that is not bound to protein.",
  ],
  [
    "Phosphate|Phosphorus|Phosphorous|Inorganic phosphate|Inorganic phosphorus|PHOS|PO4|P?|Phosphat|Phosphor|Anorganisches Phosphat|Phosphore|Fósforo|Fosfato|Fosforemia|Fosfaat|Fosfor|Fosfor nieorganiczny",
    "mg/dL mg/L=2777-1; mmol/L=14879-1",
    "Phosphate, a mineral used in bone and in the way cells store energy.",
  ],
  [
    "Magnesium|Mg|Magnesio|Magnesiemia|Magnez|Magnezyum",
    "mg/dL mg/L=19123-9; mmol/L=2601-3; mEq/L",
    "Magnesium, a mineral used by muscles, nerves and many enzymes.",
  ],
  [
    "Osmolality|OSM|Osmolalität|Osmolalité|Osmolalidad|Osmolalidade|Osmolalità|Osmolaliteit|Osmolalność",
    "mOsm/kg=2692-2; mmol/kg",
  ],
  [
    "Osmolality, calculated|Osmolality calc|Osm calc|Serum osmolality, calculated|Osmolalität berechnet|Osmolalité calculée|Osmolalidad calculada",
    "mOsm/kg=18182-6; mmol/kg",
  ],
  [
    "Total protein|Protein|TP?|TPRO|T. Protein|Gesamteiweiß|Eiweiß gesamt|Ges. Eiweiß|Gesamtprotein|Protéines totales|Protides totaux|Protidémie|Proteínas totales|Proteínas totais|Proteine totali|Protidemia|Totaal eiwit|Białko całkowite",
    "g/dL g/L=2885-2",
    "All the protein in the liquid part of the blood, mainly albumin and globulins.",
  ],
  [
    "Albumin|ALB|Albumine|Albuminémie|Albumina|Albuminemia",
    "g/dL g/L=1751-7; %",
    "Albumin, the commonest protein in the blood, which the liver makes.",
  ],
  [
    "Globulin|GLOB|Total globulin|Globuline|Globulina|Globuliny",
    "g/dL g/L=10834-0",
    "The proteins in the blood other than albumin, including antibodies.",
  ],
  [
    "Albumin/globulin ratio|A/G ratio|AG ratio|ALB/GLOB|Rapport albumine/globulines|Relación albúmina/globulina",
    "=1759-0",
    "Albumin divided by the globulins.",
  ],
  [
    "Alpha-1 globulin|Alpha 1|Alpha-1-Globuline|Alfa 1|Alfa-1 globulina|Alfa-1 globuline|Alfa-1 globuliny",
    "g/dL g/L %",
  ],
  [
    "Alpha-2 globulin|Alpha 2|Alpha-2-Globuline|Alfa 2|Alfa-2 globulina|Alfa-2 globuline|Alfa-2 globuliny",
    "g/dL g/L %",
  ],
  ["Beta globulin|Beta-Globuline|Beta globulina|Beta globuliny", "g/dL g/L %"],
  ["Beta-1 globulin|Beta 1|Beta-1-Globuline|Beta-1 globulina|Beta-1 globuliny", "g/dL g/L %"],
  ["Beta-2 globulin|Beta 2|Beta-2-Globuline|Beta-2 globulina|Beta-2 globuliny", "g/dL g/L %"],
  ["Gamma globulin|Gamma-Globuline|Gamma globulina|Gama globulina|Gamma globuliny", "g/dL g/L %"],
  ["Prealbumin|Transthyretin|Präalbumin|Préalbumine|Prealbúmina", "mg/dL g/L=14338-8"],
  [
    "Lactate|Lactic acid|LAC|Laktat|Acide lactique|Lactato|Ácido láctico|Lattato|Lactaat|Mleczany",
    "mmol/L=2524-7; mg/dL",
    "Lactate, which cells make when they release energy from sugar.",
  ],
  ["Ammonia|NH3|Ammoniak|Ammoniémie|Amonio|Amônia|Ammonio|Amoniak|Amonyak", "µmol/L µg/dL"],
  [
    "Homocysteine|HCY|Homocystein|Homocisteína|Omocisteina|Homocysteina|Homosistein",
    "µmol/L=13965-9",
    "Homocysteine, an amino acid that the body processes with the help of B vitamins.",
  ],
]);
