import { panel } from "../panel";

export const BLOOD_COUNT = panel("blood", [
  [
    "Hemoglobin|Haemoglobin|Hb|HGB|Total hemoglobin|Haemoglobin concentration|Hämoglobin|Hémoglobine|Hemoglobina|Emoglobina",
    "g/dL g/L=718-7; mmol/L=59260-0",
    "The amount of hemoglobin, the protein in red blood cells that carries oxygen.",
  ],
  [
    "Hematocrit|Haematocrit|HCT|Ht|Hkt|Htc|Hk|PCV|Packed cell volume|Hämatokrit|Hématocrite|Hematocrito|Ematocrito|Hematocriet|Hematokryt|Hematokrit",
    "% L/L=20570-8",
    "The share of the blood's volume that is made up of red blood cells.",
  ],
  [
    "Red blood cells|RBC|Total RBC|Red cell count|RCC|Erythrocytes|Erythrozyten|Ery|Erys|Hématies|Globules rouges|Eritrocitos|Glóbulos rojos|Hemácias|Glóbulos vermelhos|Eritrociti|Globuli rossi|Emazie|Erytrocyten|Erytrocyty|Krwinki czerwone|Eritrosit",
    "10^12/L=26453-1; mil/µL",
    "The number of red blood cells, which carry oxygen, in a volume of blood.",
  ],
  [
    "White blood cells|WBC|Total WBC|White cell count|Total white cell count|WCC|TLC|Total leukocyte count|Total leucocyte count|Leukocytes|Leucocytes|Leukozyten|Leuko|Globules blancs|Leucocitos|Leucocitos totales|Leucócitos totais|Glóbulos blancos|Glóbulos brancos|Leucociti|Globuli bianchi|Leukocyten|Leucocyten|Leukocyty|Krwinki białe|Lökosit",
    "10^9/L /µL=26464-8; mil/µL",
    "The number of white blood cells, the cells of the immune system, in a volume of blood.",
  ],
  [
    "Platelets|Platelet count|PLT|Thrombocytes|Thrombozyten|Thrombo|Plaquettes|Plaquetas|Piastrine|Trombocyten|Trombocyty|Płytki krwi|Trombosit",
    "10^9/L /µL lakhs/cumm=26515-7; mil/µL",
    "The number of platelets, the cell fragments that help blood to clot, in a volume of blood.",
  ],
  [
    "MCV|Mean corpuscular volume|Mean cell volume|Mittleres Zellvolumen|VGM|Volume globulaire moyen|VCM|Volumen corpuscular medio|Volume corpuscular médio|Volume corpuscolare medio|Volume globulare medio|Średnia objętość erytrocytu|Ortalama eritrosit hacmi",
    "fL=30428-7",
    "The average size of the red blood cells.",
  ],
  [
    "MCH|Mean corpuscular hemoglobin|Mean cell hemoglobin|Mean corpuscular Hb|Mean cell Hb|HbE?|TCMH|TGMH|Teneur corpusculaire moyenne en hémoglobine|HCM|HGM|Hemoglobina corpuscular media|Contenuto emoglobinico medio|Średnia masa hemoglobiny",
    "pg=28539-5; fmol",
    "The average amount of hemoglobin in one red blood cell.",
  ],
  [
    "MCHC|Mean corpuscular hemoglobin concentration|Mean cell hemoglobin concentration|Mean corpuscular Hb conc|Mean cell Hb conc|Mean corpusc. Hb conc.|CCMH|CHCM|CMHG|CHGM|Concentración de hemoglobina corpuscular media|Concentração de hemoglobina corpuscular média|Concentrazione emoglobinica media",
    "g/dL g/L=28540-3; mmol/L; %",
    "The average concentration of hemoglobin inside the red blood cells.",
  ],
  [
    "RDW|RDW-CV|Red cell distribution width|Red blood cell distribution width|RBC distribution width|EVB|Erythrozytenverteilungsbreite|IDR|Indice de distribution des globules rouges|ADE|Ancho de distribución eritrocitaria|Amplitud de distribución eritrocitaria|Índice de anisocitose",
    "%=788-0; fL=21000-5",
    "How much the red blood cells vary in size.",
  ],
  [
    "RDW-SD|Red cell distribution width SD",
    "fL=21000-5",
    "How much the red blood cells vary in size, given as a volume.",
  ],
  [
    "MPV|Mean platelet volume|Mittleres Thrombozytenvolumen|VPM|VMP|Volume plaquettaire moyen|Volumen plaquetario medio|Volume plaquetário médio|Volume piastrinico medio|Ortalama trombosit hacmi",
    "fL=32623-1",
    "The average size of the platelets.",
  ],
  [
    "PDW|Platelet distribution width|Ancho de distribución plaquetaria",
    "fL=32207-3; %",
    "How much the platelets vary in size.",
  ],
  [
    "Plateletcrit|PCT?|Thrombocrit|Thrombokrit|Plaquetocrito|Piastrinocrito|Trombokryt",
    "%=51637-7; mL/L",
    "The share of the blood's volume that is made up of platelets.",
  ],
  ["P-LCR|PLCR|Platelet large cell ratio", "%"],
  ["P-LCC|PLCC|Platelet large cell count", "10^9/L"],
  ["Immature platelet fraction|IPF", "%"],
  [
    "Neutrophils|Neut|Neu|Neutro|NE|ANC|Polymorphs|Neutrophile|Neutrophile Granulozyten|Polynucléaires neutrophiles|Poly. neutrophiles|Neutrophile Gran.|PNN|Neutrófilos|Neutrofili|Granulociti neutrofili|Neutrofielen|Neutrofiele granulocyten|Neutrofile|Neutrocyty|Nötrofil",
    "10^9/L /µL=26499-4; %=26511-6; mil/µL",
    "Neutrophils, the commonest white blood cells, as a count or as a share of all white cells.",
  ],
  [
    "Lymphocytes|Lymph|Lymphs|Lym|LY|Lympho|ALC|Lymphozyten|Linfocitos|Linfócitos típicos|Linfociti|Lymfocyten|Limfocyty|Lenfosit",
    "10^9/L /µL=26474-7; %=26478-8; mil/µL",
    "Lymphocytes, the white blood cells that include B and T cells, as a count or as a share of all white cells.",
  ],
  [
    "Monocytes|Mono|Monos|Mon|MO?|Monozyten|Monocitos|Monociti|Monocyten|Monocyty|Monosit",
    "10^9/L /µL=26484-6; %=26485-3; mil/µL",
    "Monocytes, the largest white blood cells, as a count or as a share of all white cells.",
  ],
  [
    "Eosinophils|Eos|EO|Eosino|AEC|Eosinophile|Eosinophile Granulozyten|Polynucléaires éosinophiles|Poly. éosinophiles|Eosinophile Gran.|Eosinófilos|Eosinofili|Granulociti eosinofili|Eosinofielen|Eosinofiele granulocyten|Eozynofile|Eozynocyty|Eozinofil",
    "10^9/L /µL=26449-9; %=26450-7; mil/µL",
    "Eosinophils, one kind of white blood cell, as a count or as a share of all white cells.",
  ],
  [
    "Basophils|Baso|Basos|Bas|BA?|Basophile|Basophile Granulozyten|Polynucléaires basophiles|Poly. basophiles|Basophile Gran.|Basófilos|Basofili|Granulociti basofili|Basofielen|Basofiele granulocyten|Bazofile|Bazocyty|Bazofil",
    "10^9/L /µL=26444-0; %=30180-4; mil/µL",
    "Basophils, the rarest white blood cells, as a count or as a share of all white cells.",
  ],
  [
    "Segmented neutrophils|Segmented|Segs|Segmentkernige|Segmentkernige Granulozyten|Segmentados|Neutrófilos segmentados|Segmentkernigen|Granulocyty segmentowane",
    "10^9/L /µL %",
  ],
  [
    "Band neutrophils|Bands|Band cells|Band forms|Stab cells|Staff cells|Stabkernige|Stabkernige Granulozyten|Cayados|Bandas|Neutrófilos en banda|Bastonetes|Bastões|Staafkernigen|Pałeczki|Çomak",
    "10^9/L /µL=26507-4; %=26508-2",
  ],
  [
    "Immature granulocytes|Immature grans|Imm gran|IG?|Unreife Granulozyten|Granulocytes immatures|Granulocitos inmaduros|Granulócitos imaturos|Granulociti immaturi|Niedojrzałe granulocyty|İmmatür granülosit",
    "10^9/L /µL %",
    "Young white blood cells of the granulocyte line, as a count or as a share of all white cells.",
  ],
  ["Granulocytes|Gran|Gra|Granulozyten|Granulocitos|Granulociti|Granulocyten|Granulocyty|Granülosit", "10^9/L /µL %"],
  ["Mid-sized cells|MID|MXD|Mixed cells", "10^9/L %"],
  ["Large unstained cells|LUC", "10^9/L %"],
  [
    "Atypical lymphocytes|Reactive lymphocytes|Atypische Lymphozyten|Lymphocytes atypiques|Linfocitos atípicos|Linfócitos reativos|Limfocyty atypowe",
    "10^9/L /µL %",
  ],
  ["Metamyelocytes|Metamyelozyten|Metamielocitos|Metamielociti|Metamielocyty", "10^9/L /µL %"],
  ["Myelocytes|Myelozyten|Mielocitos|Mielociti|Mielocyty", "10^9/L /µL %"],
  ["Promyelocytes|Promyelozyten|Promielocitos|Promielociti|Promielocyty", "10^9/L /µL %"],
  ["Blasts|Blast cells|Blasten|Blastes|Blastos|Blasti|Blasty", "10^9/L /µL %"],
  ["Plasma cells|Plasmazellen|Plasmocytes|Plasmocitos|Plasmacellule", "10^9/L /µL %"],
  [
    "Nucleated red blood cells|NRBC|Nucleated RBC|Erythroblasts|Normoblasten|Erythroblasten|Érythroblastes|Eritroblastos|Eritroblasti|Erytroblasty",
    "10^9/L /µL %",
  ],
  [
    "Reticulocytes|Retic|Ret|Retikulozyten|Reticulocitos|Reticolociti|Reticulocyten|Retikulocyty|Retikülosit",
    "10^9/L /µL=14196-0; %=4679-7; ‰",
    "Newly made red blood cells, as a count or as a share of all red cells.",
  ],
  ["Reticulocyte hemoglobin|Ret-He|Ret-Hb|CHr?|Retic-HGB", "pg"],
  ["Immature reticulocyte fraction|IRF", "%"],
  ["Neutrophil/lymphocyte ratio|NLR"],
  ["Mentzer index"],
  [
    "ESR|Erythrocyte sedimentation rate|Sed rate|Sedimentation rate|BSG|BKS|BSG 1. Std.|VS 1ère heure|VSG 1ª hora|Blutsenkung|Blutsenkungsgeschwindigkeit|VS|Vitesse de sédimentation|VSG|Velocidad de sedimentación globular|Eritrosedimentación|VHS?|Velocidade de hemossedimentação|VES|Velocità di eritrosedimentazione|BSE|Bezinking|OB?|Odczyn Biernackiego|Sedimantasyon",
    "mm/h=30341-2; mm",
    "How far red blood cells settle in a tube of blood in one hour.",
  ],
  ["Hemoglobin A|HbA|Hb A|HbA0|Hémoglobine A|Hemoglobina A", "%"],
  ["Hemoglobin A2|HbA2|Hb A2|Hämoglobin A2|Hémoglobine A2|Hemoglobina A2|Emoglobina A2", "%"],
  ["Hemoglobin F|HbF|Hb F|Fetal hemoglobin|Hémoglobine F|Hemoglobina fetal|Emoglobina fetale", "%"],
  ["Hemoglobin S|HbS?|Hémoglobine S|Hemoglobina S", "%"],
  [
    "Free hemoglobin|Plasma hemoglobin|Serum hemoglobin|Plasma free hemoglobin|Plasma Hb|Freies Hämoglobin|Hemoglobina libre",
    "mg/dL mg/L",
  ],
  ["Haptoglobin|Haptoglobine|Haptoglobina|Aptoglobina", "mg/dL g/L=4542-7"],
  ["G6PD|G-6-PD|G6PDH|Glucose-6-phosphate dehydrogenase|Glucosa-6-fosfato deshidrogenasa", "U/g"],
  ["Erythropoietin|EPO|Erythropoetin|Érythropoïétine|Eritropoyetina|Eritropoietina|Erytropoetyna", "mIU/mL"],
  ["Plasma viscosity|Plasmaviskosität", "mPa.s"],
  [
    "Blood group|ABO group|ABO|Blood type|Blutgruppe|Groupe sanguin|Grupo sanguíneo|Gruppo sanguigno|Bloedgroep|Grupa krwi|Kan grubu",
    "=883-9",
    "Which of the A and B markers the red blood cells carry.",
  ],
  [
    "Rh type|Rh|Rh factor|Rh D|RhD|Rhesus|Rhesusfaktor|Factor Rh|Fator Rh|Fattore Rh",
    "=10331-7",
    "Whether the red blood cells carry the RhD marker.",
  ],
]);
