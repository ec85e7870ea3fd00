import { panel } from "../panel";

export const URINE = panel("urine", [
  ["Urine colour|Color|Farbe|Couleur|Cor|Colore|Kleur|Barwa|Renk", "=5778-6"],
  [
    "Urine appearance|Clarity|Transparency|Turbidity|Aussehen|Trübung|Aspect|Aspecto|Aspetto|Helderheid|Przejrzystość|Görünüm",
    "=5767-9",
  ],
  ["Urine odour|Odor|Geruch|Odeur|Olor|Odore"],
  [
    "Urine specific gravity|Sp. gravity|SG|USG|Density|Spezifisches Gewicht|Dichte|Densité|Densidad|Densidade|Peso specifico|Soortelijk gewicht|Ciężar właściwy|Dansite",
    "=2965-2; g/mL g/L",
    "How dense the urine is compared with water.",
  ],
  ["Urine pH|Reaction|pH-Wert|Reacción|Reação|Odczyn", "=2756-5", "How acid or alkaline the urine is."],
  [
    "Urine protein|PRO|Total protein|Eiweiß|Protéines|Protéinurie|Proteínas|Proteinuria|Eiwit|Białko",
    "mg/dL mg/L g/L=2888-6; mg/24h g/24h=2889-4",
    "Protein in the urine.",
  ],
  [
    "Urine glucose|GLU|Sugar|Glukose|Zucker|Glycosurie|Glucosa|Glicose|Glucosio|Glukoza|Glukoz",
    "mg/dL g/L=2350-7; mmol/L",
    "Glucose, the body's main sugar, in the urine.",
  ],
  [
    "Urine ketones|KET|Ketone bodies|Acetone|Keton|Ketonkörper|Corps cétoniques|Cétones|Cetonas|Cuerpos cetónicos|Corpos cetônicos|Chetoni|Corpi chetonici|Ketonen|Ciała ketonowe|Ketony",
    "mg/dL mmol/L",
    "Ketones, which the body makes when it burns fat, in the urine.",
  ],
  [
    "Urine bilirubin|BIL|Bile pigments|Bilirubine|Bilirrubina|Bilirubina",
    "mg/dL µmol/L",
    "Bilirubin, a yellow substance from old red blood cells, in the urine.",
  ],
  ["Urine bile salts|Sels biliaires|Sales biliares"],
  [
    "Urine urobilinogen|UBG|URO|Urobilinogène|Urobilinógeno|Urobilinogênio|Urobilinogeen|Ürobilinojen",
    "mg/dL µmol/L EU/dL",
    "Urobilinogen, which gut bacteria make from bilirubin, in the urine.",
  ],
  [
    "Urine nitrite|NIT|Nitrit|Nitritos|Nitriti|Nitriet|Azotyny",
    "=5802-4",
    "Nitrite, which some bacteria make from nitrate, in the urine.",
  ],
  [
    "Urine blood|BLD|Occult blood|Hemoglobin|Blut|Hämoglobin|Sang|Hémoglobine|Sangre|Hemoglobina|Sangue|Emoglobina|Bloed|Krew|Kan",
    "=5794-3; /µL mg/dL",
    "Hemoglobin, from red blood cells, in the urine.",
  ],
  [
    "Urine leukocyte esterase|WBC esterase|Leucocyte esterase|Leukozytenesterase|Estérase leucocytaire|Esterasa leucocitaria|Esterase leucocitária|Esterasi leucocitaria|Lökosit esteraz",
    "=5799-2; /µL",
    "An enzyme of white blood cells, in the urine.",
  ],
  [
    "Urine white blood cells|WBC|LEU|Pus cells|Leukocytes|Leucocytes|Leukozyten|Leucocitos|Piócitos|Leucociti|Leukocyten|Leukocyty|Lökosit",
    "/HPF=5821-4; /µL /mL /campo",
    "White blood cells in the urine.",
  ],
  [
    "Urine red blood cells|RBC|RBCs|ERY|Erythrocytes|Erythrozyten|Hématies|Eritrocitos|Hemácias|Eritrociti|Emazie|Erytrocyten|Erytrocyty|Eritrosit",
    "/HPF=13945-1; /µL /mL /campo",
    "Red blood cells in the urine.",
  ],
  [
    "Urine epithelial cells|Epithelien|Epithelzellen|Cellules épithéliales|Células epiteliales|Células epiteliais|Cellule epiteliali|Epitheelcellen|Nabłonki|Epitel",
    "/HPF=5787-7; /µL /campo",
  ],
  [
    "Urine squamous epithelial cells|Squamous cells|Plattenepithelien|Células escamosas|Nabłonki płaskie|Yassı epitel",
    "/HPF=11277-1; /µL",
  ],
  ["Urine casts|Zylinder|Cylindres|Cilindros|Cilindri|Cilinders|Wałeczki|Silendir", "/LPF /µL"],
  [
    "Urine hyaline casts|Hyaline Zylinder|Cylindres hyalins|Cilindros hialinos|Cilindri ialini|Wałeczki szkliste",
    "/LPF=5796-8; /µL",
  ],
  ["Urine granular casts|Granulierte Zylinder|Cilindros granulosos", "/LPF"],
  ["Urine crystals|Kristalle|Cristaux|Cristales|Cristais|Cristalli|Kristallen|Kryształy|Kristal", "/HPF"],
  ["Urine calcium oxalate crystals|Calcium oxalate|Oxalato de calcio", "/HPF"],
  ["Urine amorphous material|Amorphous deposits|Amorphous sediment"],
  ["Urine bacteria|Bakterien|Bactéries|Germes|Batteri|Bacteriën|Bakterie|Bakteri|Flora bacteriana", "/HPF /µL"],
  ["Urine yeast|Yeast cells|Hefen|Levures|Levaduras|Leveduras|Lieviti|Gisten|Drożdże|Maya", "/HPF"],
  ["Urine mucus|Mucus threads|Schleim|Moco|Muco|Filamentos de muco|Slijm|Śluz|Pasma śluzu|Mukus"],
  ["Urine ascorbic acid|Ascorbinsäure|Ácido ascórbico", "mg/dL"],
  [
    "Urine culture|Urinkultur|ECBU|Urocultivo|Urocultura|Urinocoltura|Urinekweek|Posiew moczu|İdrar kültürü",
    "=630-4; CFU/mL",
  ],
  [
    "Urine albumin|Microalbumin|Microalbuminuria|Mikroalbumin|Albumine|Microalbumine|Microalbuminurie|Albúmina|Microalbúmina",
    "mg/L mg/dL=14957-5; mg/24h=14956-7",
    "Albumin, the commonest protein of the blood, in the urine.",
  ],
  [
    "Urine creatinine|CREA|Kreatinin|Créatininurie|Creatinina|Creatininuria|Kreatinine|Kreatynina",
    "mg/dL g/L mg/L=2161-8; mmol/L µmol/L=14683-7; g/24h mg/24h=2162-6",
    "Creatinine, a waste product of muscle, in the urine.",
  ],
  [
    "Urine albumin/creatinine ratio|ACR|UACR|Microalbumin/creatinine ratio|Alb/Creat ratio|Albumin/Kreatinin-Quotient|Rapport albumine/créatinine|RAC|Cociente albúmina/creatinina|Albumine/kreatinine ratio",
    "mg/g=9318-7; mg/mmol=32294-1",
    "Albumin in the urine divided by creatinine, which allows for how dilute the urine is.",
  ],
  [
    "Urine protein/creatinine ratio|UPC|UPCR|PCR?|Protein/Kreatinin-Quotient|Rapport protéines/créatinine|Cociente proteína/creatinina",
    "mg/g mg/mg g/g=2890-2; mg/mmol",
  ],
  ["Urine sodium|Na|Natrium|Sodio|Sód|Sodyum", "mmol/L mEq/L=2955-3; mmol/24h=2956-1"],
  ["Urine potassium|K|Kalium|Potasio|Potássio|Potas|Potasyum", "mmol/L mEq/L=2828-2; mmol/24h=2829-0"],
  ["Urine chloride|Cl|Chlorid|Chlore|Cloro", "mmol/L mEq/L=2078-4; mmol/24h"],
  ["Urine calcium|Calciurie|Calcio|Calciuria|Wapń|Kalsiyum", "mg/dL mmol/L mg/24h mmol/24h"],
  ["Urine phosphate|Phosphorus|Phosphat|Fósforo", "mg/dL mmol/L mg/24h mmol/24h"],
  ["Urine urea|Harnstoff|Urée|Ureia|Ureum|Mocznik", "g/L mmol/L g/24h mmol/24h"],
  ["Urine uric acid|Harnsäure|Acide urique|Ácido úrico|Kwas moczowy", "mg/dL mg/24h mmol/24h"],
  ["Urine osmolality|Osmolalität|Osmolalité|Osmolalidad", "mOsm/kg=2695-5"],
  ["Urine free cortisol|Cortisol libre|Cortisol livre|Freies Cortisol", "µg/24h nmol/24h"],
  ["Urine volume|Quantity|Volumen|Menge|Diurèse|Diuresis|Objętość|Miktar", "mL mL/24h"],
  ["Urine pregnancy test|hCG|Schwangerschaftstest|Test de grossesse|Prueba de embarazo|Teste de gravidez", "=2106-3"],
]);
