import { panel } from "../panel";

export const LIVER_AND_ENZYMES = panel("blood", [
  [
    "ALT|SGPT|GPT|ALAT|TGP|Alanine aminotransferase|Alanine transaminase|Alanin-Aminotransferase|Transaminases ALAT|Transaminases SGPT|Transaminasa GPT|Transaminasi GPT|Alanina aminotransferasa|Alanina aminotransferase|Alanina aminotransferasi|Transaminasa glutámico pirúvica|Transaminase glutâmico pirúvica|Transaminase pirúvica|Aminotransferaza alaninowa|Alanin aminotransferaz",
    "U/L=1742-6; µkat/L",
    "Alanine aminotransferase, an enzyme found mainly in the liver.",
  ],
  [
    "AST|SGOT|GOT|ASAT|TGO|AspAT|Aspartate aminotransferase|Aspartate transaminase|Aspartat-Aminotransferase|Transaminases ASAT|Transaminases SGOT|Transaminasa GOT|Transaminasi GOT|Aspartato aminotransferasa|Aspartato aminotransferase|Aspartato aminotransferasi|Transaminasa glutámico oxalacética|Transaminase glutâmico oxalacética|Transaminase oxalacética|Aminotransferaza asparaginianowa|Aspartat aminotransferaz",
    "U/L=1920-8; µkat/L",
    "Aspartate aminotransferase, an enzyme found in the liver, the heart and other muscle.",
  ],
  ["AST/ALT ratio|SGOT/SGPT ratio|GOT/GPT|De-Ritis-Quotient", "=1916-6"],
  [
    "GGT|Gamma GT|GGTP|Gamma-glutamyl transferase|Gamma-glutamyl transpeptidase|Gama GT|Gamma glutamil transferasa|Gamma glutamil transpeptidasa|Gama glutamil transferase|Gamma glutamil transferasi|Gamma-glutamylotranspeptydaza|Gama glutamil transferaz",
    "U/L=2324-2; µkat/L",
    "Gamma-glutamyl transferase, an enzyme found mainly in the liver and bile ducts.",
  ],
  [
    "Alkaline phosphatase|ALP|ALKP|Alk phos|AP?|Alkalische Phosphatase|Alk. Phosphatase|Phosphatases alcalines|PAL|Fosfatasa alcalina|FA?|FAL|Fosfatase alcalina|Fosfatasi alcalina|Alkalische fosfatase|AF?|Fosfataza alkaliczna|Fosfataza zasadowa|Alkalen fosfataz",
    "U/L=6768-6; µkat/L",
    "Alkaline phosphatase, an enzyme found mainly in the liver and in bone.",
  ],
  [
    "Bone alkaline phosphatase|Bone-specific alkaline phosphatase|Ostase|Knochen-AP|Fosfatasa alcalina ósea",
    "µg/L U/L",
  ],
  [
    "Total bilirubin|Bilirubin|TBIL|T. Bili|T. Bilirubin|BIL-T|Bilirubin gesamt|Bilirubin ges.|Gesamtbilirubin|Bilirubine|Bilirubine totale|Bilirrubina total|Bilirubina totale|Bilirubine totaal|Bilirubina całkowita",
    "mg/dL mg/L=1975-2; µmol/L=14631-6",
    "Bilirubin, a yellow substance formed when old red blood cells are broken down.",
  ],
  [
    "Direct bilirubin|Conjugated bilirubin|DBIL|D. Bili|D. Bilirubin|BIL-D|Bilirubin direkt|Bilirubine conjuguée|Bilirubine directe|Bilirrubina directa|Bilirrubina direta|Bilirubina diretta|Bilirubine direct|Bilirubine geconjugeerd|Bilirubina bezpośrednia|Bilirubina związana",
    "mg/dL mg/L=1968-7; µmol/L=14629-0",
    "The part of bilirubin that the liver has made soluble in water.",
  ],
  [
    "Indirect bilirubin|Unconjugated bilirubin|IBIL|Bilirubin indirekt|Bilirubine libre|Bilirubine indirecte|Bilirubine non conjuguée|Bilirrubina indirecta|Bilirrubina indireta|Bilirubina indiretta|Bilirubina pośrednia",
    "mg/dL mg/L=1971-1; µmol/L=14630-8",
    "The part of bilirubin that the liver has not yet made soluble in water.",
  ],
  [
    "Bile acids|Total bile acids|TBA|BA?|Gallensäuren|Acides biliaires|Ácidos biliares|Acidi biliari|Galzuren|Kwasy żółciowe|Safra asitleri",
    "µmol/L",
  ],
  [
    "LDH|LD|Lactate dehydrogenase|Laktatdehydrogenase|Lactate déshydrogénase|Lactato deshidrogenasa|Deshidrogenasa láctica|DHL|Desidrogenase láctica|Lattato deidrogenasi|Dehydrogenaza mleczanowa|Laktat dehidrogenaz",
    "U/L=2532-0; µkat/L",
    "Lactate dehydrogenase, an enzyme found in almost all of the body's cells.",
  ],
  [
    "Cholinesterase|CHE|Pseudocholinesterase|Colinesterasa|Colinesterase|Colinesterasi|Cholinoesteraza|Kolinesteraz",
    "U/L kU/L=2098-2",
  ],
  [
    "Amylase|AMYL|AMY|Alpha-amylase|Amilasa|Amilase|Amilasi|Amylaza|Amilaz",
    "U/L=1798-8; µkat/L",
    "Amylase, an enzyme from the pancreas and salivary glands that digests starch.",
  ],
  ["Pancreatic amylase|Pankreas-Amylase|Amilasa pancreática|Amilasi pancreatica", "U/L=1805-1"],
  [
    "Lipase|LIPA|LIP?|Lipasémie|Lipasa|Lipasi|Lipaza|Lipaz",
    "U/L=3040-3; µkat/L",
    "Lipase, an enzyme from the pancreas that digests fat.",
  ],
  ["Ceruloplasmin|Caeruloplasmin|Coeruloplasmin|Céruloplasmine|Ceruloplasmina|Seruloplazmin", "mg/dL g/L=2064-4"],
  ["Alpha-1 antitrypsin|AAT|A1AT|Alpha-1-antitrypsine|Alfa-1 antitripsina", "mg/dL g/L=1825-9"],
  ["Angiotensin-converting enzyme|ACE?|ECA|Enzyme de conversion de l'angiotensine", "U/L=2742-5"],
  ["FIB-4|FIB-4 index|Score FIB-4"],
  [
    "Creatine kinase|CK|CPK|Total CK|Total CPK|Creatine kinase, total|Creatine phosphokinase|Kreatinkinase|Creatinkinase|CK gesamt|Creatina quinasa|Creatinquinasa|Creatinofosfoquinase|Creatinchinasi|Kinaza kreatynowa|Kreatin kinaz",
    "U/L=2157-6; µkat/L",
    "Creatine kinase, an enzyme found mainly in muscle, including the heart.",
  ],
  ["CK-MB|CPK-MB|Creatine kinase MB|CK-MB mass", "U/L=32673-6; ng/mL=13969-1; %"],
  [
    "Troponin I|TnI|cTnI|Cardiac troponin I|Troponine I|Troponina I",
    "ng/mL ng/L=10839-9",
    "Troponin I, a protein of heart muscle cells.",
  ],
  ["Troponin T|TnT|cTnT|Troponine T|Troponina T", "ng/mL ng/L=6598-7", "Troponin T, a protein of heart muscle cells."],
  [
    "High-sensitivity troponin I|hs-TnI|hs-cTnI|Troponin I hs|Troponine I hs|Troponina I ultrasensible",
    "ng/L=89579-7",
    "Troponin I, a protein of heart muscle cells, by a method that detects very small amounts.",
  ],
  [
    "High-sensitivity troponin T|hs-TnT|hs-cTnT|Troponin T hs|Troponine T hs|Troponina T ultrasensible",
    "ng/L=67151-1",
    "Troponin T, a protein of heart muscle cells, by a method that detects very small amounts.",
  ],
  ["BNP|B-type natriuretic peptide|Brain natriuretic peptide", "pg/mL=30934-4; pmol/L"],
  [
    "NT-proBNP|NT-pro BNP|proBNP|N-terminal proBNP",
    "pg/mL=33762-6; pmol/L",
    "A fragment of a hormone that the heart releases when its walls stretch.",
  ],
  ["Myoglobin|Myoglobine|Mioglobina|Miyoglobin", "ng/mL=2639-3"],
  ["Aldolase|Aldolasa|Aldolasi", "U/L=1761-6"],
]);
