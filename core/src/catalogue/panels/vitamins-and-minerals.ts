import { panel } from "../panel";

export const VITAMINS_AND_MINERALS = panel("blood", [
  [
    "Iron|Fe|Total iron|Eisen|Fer|Sidérémie|Hierro|Ferro|Sideremia|IJzer|Żelazo|Demir",
    "µg/dL mg/L=2498-4; µmol/L=14798-3",
    "The iron that is being carried in the liquid part of the blood.",
  ],
  [
    "Ferritin|FERR|Ferritine|Ferritinémie|Ferritina|Ferrytyna",
    "ng/mL µg/L=2276-4; pmol/L",
    "Ferritin, the protein in which the body stores iron.",
  ],
  [
    "Transferrin|TRF|Transferrine|Transferrina|Transferyna",
    "mg/dL g/L=3034-6; µmol/L",
    "Transferrin, the protein that carries iron in the blood.",
  ],
  [
    "Transferrin saturation|TSAT|Iron saturation|% Saturation?|Transferrinsättigung|Coefficient de saturation de la transferrine|Saturation de la transferrine|CST|Saturación de transferrina|Índice de saturación de transferrina|Saturação da transferrina|Índice de saturação da transferrina|Saturazione della transferrina|Transferrinesaturatie|IJzerverzadiging|Wysycenie transferyny|Transferrin satürasyonu",
    "%=2502-3",
    "The share of transferrin's capacity that is taken up by iron.",
  ],
  [
    "Total iron-binding capacity|TIBC|Iron binding capacity|Iron Bind.Cap.|Eisenbindungskapazität|Capacité totale de fixation|Capacidad total de fijación de hierro|Capacidade total de ligação do ferro|TIJBC|Całkowita zdolność wiązania żelaza|Total demir bağlama kapasitesi|TDBK",
    "µg/dL=2500-7; µmol/L=14800-7",
    "How much iron the proteins in the blood could carry in all.",
  ],
  [
    "Unsaturated iron-binding capacity|UIBC|Capacidade latente de ligação do ferro|Utajona zdolność wiązania żelaza",
    "µg/dL=2501-5; µmol/L",
    "How much more iron the proteins in the blood could carry.",
  ],
  [
    "Soluble transferrin receptor|sTfR|Löslicher Transferrinrezeptor|Récepteur soluble de la transferrine",
    "mg/L nmol/L",
  ],
  [
    "Vitamin D|25-OH vitamin D|Vitamin D, 25-OH|25-Hydroxyvitamin D|25-Hydroxy vitamin D|Vitamin D, 25-hydroxy|Vitamin D, total|Vitamin D, 25-OH, total|Vitamin D total, 25-hydroxy|25-OH vitamin D total|25(OH)D|Vitamin D, 25-hydroxy (D2+D3)|Vit D|Calcidiol|Vitamine D|25-OH vitamine D|Vitamine D 25-OH|25-OH vitamine D (D2+D3)|Vitamina D|25-OH vitamina D|Vitamina D 25-OH|Vitamina D 25-hidroxi|25-Hidroxivitamina D|Witamina D|Witamina D 25-OH|Witamina 25(OH)D|D vitamini|25-Hidroksi vitamin D",
    "ng/mL=62292-8; nmol/L",
    "25-hydroxyvitamin D, the form in which vitamin D circulates in the blood.",
  ],
  [
    "Vitamin D3|25-OH vitamin D3|Vitamin D3, 25-OH|25-Hydroxyvitamin D3|25-Hydroxy vitamin D3|25(OH)D3|Vitamine D3|Vitamina D3|Witamina D3",
    "ng/mL=1989-3; nmol/L=14635-7",
    "25-hydroxyvitamin D3, the circulating form of the vitamin D that the skin makes.",
  ],
  ["Vitamin D2|25-OH vitamin D2|Vitamin D2, 25-OH|25-Hydroxyvitamin D2", "ng/mL=49054-0; nmol/L"],
  [
    "1,25-Dihydroxyvitamin D|1,25-Dihydroxy vitamin D|Vitamin D, 1,25-dihydroxy|1,25(OH)2 vitamin D|Calcitriol",
    "pg/mL pmol/L",
  ],
  [
    "Vitamin B12|B12|Vit B12|Cobalamin|Cyanocobalamin|Vitamine B12|Cobalamine|Vitamina B12|Cobalamina|Cianocobalamina|Witamina B12|B12 vitamini",
    "pg/mL ng/L=2132-9; pmol/L=14685-2",
    "Vitamin B12, which the body uses to make red blood cells and to maintain nerves.",
  ],
  ["Active B12|Holotranscobalamin|Holo-TC|Active vitamin B12|Actief B12", "pmol/L"],
  [
    "Folate|Folic acid|Vitamin B9|Folsäure|Acide folique|Vitamine B9|Ácido fólico|Folato|Folati|Foliumzuur|Kwas foliowy|Folat|Folik asit",
    "ng/mL=2284-8; nmol/L=14732-2",
    "Folate, a B vitamin that the body uses to make new cells.",
  ],
  ["Red cell folate|RBC folate|Folates érythrocytaires|Folato eritrocitario", "ng/mL=2283-0; nmol/L"],
  [
    "Methylmalonic acid|MMA|Methylmalonsäure|Acide méthylmalonique|Ácido metilmalónico|Methylmalonzuur",
    "nmol/L µmol/L=13964-2; µg/L",
  ],
  ["Vitamin A|Retinol|Vitamine A|Vitamina A|Witamina A|A vitamini", "µg/dL mg/L µg/L=2923-1; µmol/L"],
  ["Vitamin B1|Thiamine|Thiamin|Vitamine B1|Vitamina B1|Tiamina|Witamina B1", "nmol/L µg/L"],
  ["Vitamin B2|Riboflavin|Vitamine B2|Vitamina B2|Witamina B2", "µg/L nmol/L"],
  ["Vitamin B6|Pyridoxal phosphate|Pyridoxine|Vitamine B6|Vitamina B6|Witamina B6", "µg/L nmol/L"],
  ["Biotin|Vitamin B7|Vitamin H|Biotine|Biotina", "ng/L"],
  ["Vitamin C|Ascorbic acid|Vitamine C|Vitamina C|Witamina C|C vitamini", "mg/dL mg/L=1903-4; µmol/L"],
  ["Vitamin E|Alpha-tocopherol|Vitamine E|Vitamina E|Witamina E|E vitamini", "mg/L=1823-4; µmol/L"],
  ["Vitamin K|Vitamin K1|Vitamine K|Vitamina K", "ng/mL ng/L nmol/L"],
  ["Coenzyme Q10|CoQ10|Coenzym Q10|Coenzima Q10", "mg/L µg/L"],
  ["Zinc|Zn|Zink|Zinco|Cynk|Çinko", "µg/dL µg/L mg/L=5763-8; µmol/L", "Zinc, a trace metal that many enzymes need."],
  ["Copper|Cu|Kupfer|Cuivre|Cobre|Rame|Cupremia|Koper|Miedź|Bakır", "µg/dL µg/L=5631-7; µmol/L"],
  ["Selenium|Se?|Selen|Selenio|Seleen|Selenyum", "µg/L=5724-0; µmol/L"],
  ["Red cell magnesium|RBC magnesium|Magnésium érythrocytaire", "mg/dL mmol/L"],
  ["Iodine|Jod|Iode|Yodo|Iodo|Iodio|Jodium|İyot", "µg/L"],
  ["Manganese|Mangan|Manganeso", "µg/L nmol/L"],
  ["Chromium|Cr?|Chrom|Chrome|Cromo", "µg/L nmol/L"],
  ["Lead|Pb|Blei|Plomb|Plombémie|Plomo|Chumbo|Piombo|Lood|Ołów|Kurşun", "µg/dL µg/L=5671-3; µmol/L"],
  ["Mercury|Hg?|Quecksilber|Mercure|Mercurio|Kwik|Rtęć|Cıva", "µg/L=5685-3; nmol/L"],
  ["Cadmium|Cadmio|Kadm", "µg/L nmol/L"],
  ["Arsenic|Arsen|Arsénico", "µg/L nmol/L"],
]);
