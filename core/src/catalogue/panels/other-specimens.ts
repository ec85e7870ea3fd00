import { panel } from "../panel";

export const SALIVA = panel("saliva", [
  ["Saliva cortisol|Kortisol|Cortisolo|Kortyzol|Kortizol", "ng/mL µg/dL=2142-8; nmol/L"],
]);

export const OTHER_SPECIMENS = panel("other", [
  ["Semen volume|Ejaculate volume|Ejakulatvolumen", "mL"],
  ["Sperm concentration|Spermienkonzentration|Concentración espermática|Concentração de espermatozoides", "10^6/mL"],
  ["Sperm total motility|Total motility|Gesamtmotilität|Motilidad total", "%"],
  ["Sperm progressive motility|Progressive motility|Mobilité progressive|Motilidad progresiva", "%"],
  ["Sperm morphology|Normal forms|Formes typiques|Formas normales", "%"],
  ["Sperm vitality|Vitality|Vitalité|Vitalidad", "%"],
  ["CSF protein|Liquor Eiweiß|Protéinorachie", "mg/dL g/L mg/L=2880-3"],
  ["CSF glucose|Liquor Glukose|Glycorachie", "mg/dL=2342-4; mmol/L"],
  ["SARS-CoV-2 RNA|SARS-CoV-2 PCR|SARS-CoV-2 RT-PCR|COVID-19 PCR"],
  ["Influenza A RNA|Influenza A"],
  ["Influenza B RNA|Influenza B"],
  ["RSV RNA|RSV|Respiratory syncytial virus"],
  ["Chlamydia trachomatis DNA|Chlamydia trachomatis"],
  ["Neisseria gonorrhoeae DNA|Neisseria gonorrhoeae"],
  ["High-risk HPV|HPV high risk DNA|HR-HPV"],
]);
