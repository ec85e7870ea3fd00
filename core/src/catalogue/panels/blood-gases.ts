import { panel } from "../panel";

export const BLOOD_GASES = panel("blood", [
  ["pH|Blood pH", "=11558-4", "How acid or alkaline the blood is."],
  [
    "pCO2|PaCO2|Partial pressure of carbon dioxide|Kohlendioxidpartialdruck",
    "mmHg kPa=11557-6",
    "The pressure of the carbon dioxide dissolved in the blood.",
  ],
  [
    "pO2|PaO2|Partial pressure of oxygen|Sauerstoffpartialdruck",
    "mmHg kPa=11556-8",
    "The pressure of the oxygen dissolved in the blood.",
  ],
  [
    "Bicarbonate|HCO3|cHCO3|Actual bicarbonate|Bikarbonat|Bicarbonat|Bicarbonato|Bicarbonati|Bicarbonaat|Wodorowęglany",
    "mmol/L mEq/L",
    "Bicarbonate, the main substance that buffers acid in the blood.",
  ],
  ["Standard bicarbonate|HCO3 std|SBC|Standardbikarbonat", "mmol/L"],
  [
    "Base excess|BE?|Basenüberschuss|Basenabweichung|Excès de base|Exceso de base|Excesso de base|Eccesso di basi|Nadmiar zasad|Baz fazlası",
    "mmol/L mEq/L=11555-0",
    "How much acid or base it would take to bring the blood to a standard pH.",
  ],
  [
    "Oxygen saturation|sO2|SaO2|O2 sat|O2 saturation|Sauerstoffsättigung|Saturation en oxygène|Saturación de oxígeno|Saturação de oxigênio|Saturazione di ossigeno|Zuurstofsaturatie|Oksijen satürasyonu",
    "%",
    "The share of hemoglobin that is carrying oxygen.",
  ],
  ["Base excess, extracellular|BEecf|Standard base excess|SBE", "mmol/L mEq/L"],
  ["Oxyhemoglobin|O2Hb|FO2Hb", "%"],
  ["Carboxyhemoglobin|COHb|FCOHb|Carboxihemoglobina", "%=20563-3"],
  ["Methemoglobin|MetHb|FMetHb|Methämoglobin|Metahemoglobina", "%=2614-6"],
]);
