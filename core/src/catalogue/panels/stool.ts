import { panel } from "../panel";

export const STOOL = panel("stool", [
  [
    "Stool calprotectin|Calprotectine|Calprotectina|Kalprotektyna|Kalprotektin",
    "µg/g mg/kg=38445-3",
    "Calprotectin, a protein of white blood cells, in the stool.",
  ],
  [
    "Stool occult blood|FOBT|FOB|Okkultes Blut|Sang occulte|Sangre oculta|Sangue oculto|Sangue occulto|Occult bloed|Krew utajona|Gizli kan",
    "=2335-8",
    "Blood in the stool in amounts too small to see.",
  ],
  ["Faecal immunochemical test|FIT|iFOBT|Hemoglobin|Hämoglobin", "µg/g ng/mL", "Human hemoglobin in the stool."],
  [
    "Stool elastase|Pancreatic elastase|Pancreatic elastase 1|Pankreas-Elastase|Elastasa|Elastasi|Elastaza trzustkowa",
    "µg/g=25907-7",
  ],
  ["Stool Helicobacter pylori antigen|H. pylori antigen|H. pylori Ag|Antígeno de Helicobacter pylori"],
  ["Stool colour|Color|Farbe|Couleur|Cor|Colore|Kleur|Barwa|Renk"],
  ["Stool consistency|Konsistenz|Consistance|Consistencia|Consistenza|Konsystencja|Kıvam"],
  ["Stool pH|Reaction"],
  ["Stool mucus|Schleim|Moco|Muco|Śluz|Mukus"],
  ["Stool white blood cells|Pus cells|WBC|Leukocytes|Leucocitos|Lökosit", "/HPF"],
  ["Stool red blood cells|RBC|Erythrocytes|Hematíes|Eritrosit", "/HPF"],
  ["Stool ova and parasites|Parasites|Parasiten|Parásitos|Parassiti|Pasożyty|Parazit"],
  ["Stool ova|Wurmeier|Huevos|Ovos"],
  ["Stool cysts|Kystes|Quistes|Cistos"],
  ["Stool fat|Fat globules|Fett|Graisses|Grasas|Gordura", "g/24h"],
  ["Stool reducing substances"],
  ["Stool Giardia antigen|Giardia|Giardia lamblia"],
  ["Stool Clostridioides difficile toxin|Clostridium difficile toxin|C. difficile toxin"],
  ["Stool culture|Stuhlkultur|Coproculture|Coprocultivo|Coprocultura|Coprocoltura"],
  ["Stool zonulin", "ng/mL"],
]);
