import { panel } from "../panel";

export const MEDICINES = panel("blood", [
  ["Lithium|Li?|Lithémie|Litio|Lityum", "mmol/L mEq/L=14334-7", "The amount of the medicine lithium in the blood."],
  ["Digoxin|Digoxine|Digoxina|Digossina|Digoksyna|Digoksin", "ng/mL=10535-3; nmol/L"],
  [
    "Valproate|Valproic acid|Valproinsäure|Acide valproïque|Ácido valproico|Valproïnezuur|Kwas walproinowy|Valproik asit",
    "µg/mL=4086-5; µmol/L",
  ],
  ["Carbamazepine|Carbamazepin|Carbamazepina|Karbamazepina|Karbamazepin", "µg/mL=3432-2; µmol/L"],
  ["Phenytoin|Phénytoïne|Fenitoína", "µg/mL=3968-5; µmol/L"],
  ["Phenobarbital|Phenobarbitone|PHBR|Fenobarbital", "µg/mL=3948-7; µmol/L"],
  ["Lamotrigine|Lamotrigin|Lamotrigina", "µg/mL µmol/L"],
  ["Levetiracetam", "µg/mL µmol/L"],
  ["Tacrolimus|FK506|Takrolimus", "ng/mL=11253-2"],
  ["Ciclosporin|Cyclosporine|Ciclosporine|Ciclosporina|Cyklosporyna|Siklosporin", "ng/mL=3520-4"],
  ["Vancomycin|Vancomycine|Vancomicina|Wankomycyna", "µg/mL"],
  ["Ethanol|Alcohol|Alkohol|Etanol|Etanolo", "mg/dL g/L=5643-2; mmol/L"],
  ["Carbohydrate-deficient transferrin|CDT", "%"],
]);
