import { panel } from "../panel";

export const TUMOUR_MARKERS = panel("blood", [
  [
    "PSA|Total PSA|tPSA|Prostate specific antigen|Prostate specific Ag|Prostate specific antigen, total|PSA gesamt|Prostataspezifisches Antigen|Antigène prostatique spécifique|Antígeno prostático específico|PSA totale|Antigene prostatico specifico|PSA całkowity|Prostat spesifik antijen",
    "ng/mL=2857-1",
    "Prostate-specific antigen, a protein made by the prostate gland.",
  ],
  [
    "Free PSA|fPSA|Freies PSA|PSA libre|PSA livre|PSA libero|Vrij PSA|PSA wolny|Serbest PSA",
    "ng/mL=10886-0; %=12841-3",
    "The part of prostate-specific antigen that is not bound to other proteins.",
  ],
  ["Free/total PSA ratio|Free PSA/total PSA|fPSA/tPSA|PSA-Quotient|PSA libre/PSA total", "%=12841-3"],
  [
    "CEA|Carcinoembryonic antigen|Carcinoembryonales Antigen|ACE?|Antigène carcino-embryonnaire|Antígeno carcinoembrionario|Antigene carcinoembrionario|Antygen karcynoembrionalny|Karsinoembriyonik antijen",
    "ng/mL=2039-6",
    "Carcinoembryonic antigen, a protein made mainly before birth.",
  ],
  [
    "Alpha-fetoprotein|AFP|Alpha-1-Fetoprotein|Alpha-fœtoprotéine|Alfa-fetoproteína|Alfa-fetoprotein",
    "ng/mL=1834-1; IU/mL",
    "Alpha-fetoprotein, a protein made by the liver, mainly before birth.",
  ],
  [
    "CA 125|Cancer antigen 125|Antígeno CA 125",
    "U/mL=10334-1",
    "CA 125, a protein of the cells that line the abdomen and some organs.",
  ],
  [
    "CA 15-3|Cancer antigen 15-3|Antígeno CA 15-3",
    "U/mL=6875-9",
    "CA 15-3, a fragment of a protein on the surface of gland cells, such as those of the breast.",
  ],
  [
    "CA 19-9|Cancer antigen 19-9|Carbohydrate antigen 19-9|Antígeno CA 19-9|GICA",
    "U/mL=24108-3",
    "CA 19-9, a sugar structure made by cells of the pancreas, bile ducts and gut.",
  ],
  ["CA 72-4|Cancer antigen 72-4", "U/mL=17843-4"],
  ["CA 27-29|Cancer antigen 27-29", "U/mL=17842-6"],
  ["HE4|Human epididymis protein 4", "pmol/L"],
  ["CYFRA 21-1", "ng/mL=25390-6"],
  ["Neuron-specific enolase|NSE|Neuronenspezifische Enolase|Enolasa neuronal específica", "ng/mL=15060-7"],
  ["SCC antigen|SCC|Squamous cell carcinoma antigen", "ng/mL"],
  ["Chromogranin A|CgA|Chromogranine A|Cromogranina A", "ng/mL=9811-1"],
  ["Beta-2 microglobulin|B2M|Beta-2-Mikroglobulin|Bêta-2 microglobuline|Beta-2 microglobulina", "mg/L=1952-1"],
  ["S100|Protein S100|S100B", "µg/L"],
]);
