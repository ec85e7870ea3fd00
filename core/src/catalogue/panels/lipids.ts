import { panel } from "../panel";

export const LIPIDS = panel("blood", [
  [
    "Total cholesterol|Cholesterol|CHOL|TC?|T. Cholesterol|Cholesterin|Gesamtcholesterin|Cholesterin gesamt|Cholesterin ges.|Colesterol|Colesterol total|Colesterolo|Colesterolo totale|Cholesterol totaal|Cholesterol całkowity|Kolesterol|Total kolesterol",
    "mg/dL g/L=2093-3; mmol/L=14647-2",
    "All the cholesterol in the blood. Cholesterol is a fat used to build cells and some hormones.",
  ],
  [
    "HDL cholesterol|HDL|HDL-C|HDL Chol|HDL cholesterol direct|High density lipoprotein|High density lipoprotein cholesterol|HDL-Cholesterin|Colesterol HDL|c-HDL|Colesterolo HDL|HDL kolesterol",
    "mg/dL g/L=2085-9; mmol/L=14646-4",
    "The cholesterol carried by high-density lipoproteins, which take it from the tissues to the liver.",
  ],
  [
    "LDL cholesterol|LDL|LDL-C|LDL Chol|LDL Chol Calc (NIH)|Low density lipoprotein|Low density lipoprotein cholesterol|LDL-Cholesterin|Colesterol LDL|c-LDL|Colesterolo LDL|LDL kolesterol",
    "mg/dL g/L=2089-1; mmol/L=22748-8",
    "The cholesterol carried by low-density lipoproteins, which take it from the liver to the tissues.",
  ],
  [
    "LDL cholesterol, direct|Direct LDL|LDL-Cholesterin direkt|Colesterol LDL directo|Colesterolo LDL diretto",
    "mg/dL g/L=18262-6; mmol/L",
    "The cholesterol carried by low-density lipoproteins, measured and not worked out from other fats.",
  ],
  [
    "VLDL cholesterol|VLDL|VLDL-C|Very low density lipoprotein|VLDL-Cholesterin|Colesterol VLDL|Colesterolo VLDL|VLDL kolesterol",
    "mg/dL g/L mmol/L",
    "The cholesterol carried by very-low-density lipoproteins, which mainly carry triglycerides.",
  ],
  [
    "Non-HDL cholesterol|Non-HDL|Non-HDL-C|Non high density lipoprotein cholesterol|Non-HDL-Cholesterin|Nicht-HDL-Cholesterin|Colesterol no HDL|Colesterol não HDL|Colesterolo non HDL|Cholesterol nie-HDL|Non-HDL kolesterol",
    "mg/dL g/L=43396-1; mmol/L=70204-3",
    "Total cholesterol less HDL cholesterol.",
  ],
  [
    "Triglycerides|TG?|TRIG|TGL|Triglyzeride|Triglicéridos|Triglicerídeos|Triglicérides|Trigliceridi|Triglyceriden|Trójglicerydy|Triglicerydy|Trigliserid|Trigliserit",
    "mg/dL g/L=2571-8; mmol/L=14927-8",
    "Triglycerides, the form in which the body carries and stores most fat.",
  ],
  [
    "Cholesterol/HDL ratio|Chol/HDL|Chol/HDLC ratio|TC/HDL|Total cholesterol/HDL ratio|Cholesterol/HDL cholesterol|Total cholesterol/HDL cholesterol|T. Chol/HDL ratio|Cholesterin/HDL-Quotient|Colesterol total/HDL|Colesterolo totale/HDL",
    "=9830-1",
    "Total cholesterol divided by HDL cholesterol.",
  ],
  [
    "LDL/HDL ratio|LDL/HDL cholesterol|LDL cholesterol/HDL cholesterol|Colesterol LDL/HDL",
    "=11054-4",
    "LDL cholesterol divided by HDL cholesterol.",
  ],
  ["HDL/LDL ratio"],
  ["Triglycerides/HDL ratio|TG/HDL|Trig/HDL"],
  [
    "Apolipoprotein A1|Apo A1|ApoA1|Apolipoprotein A-I|Apolipoprotéine A1|Apolipoproteína A1",
    "mg/dL g/L=1869-7",
    "The main protein of high-density lipoproteins.",
  ],
  [
    "Apolipoprotein B|Apo B|ApoB|Apolipoprotein B-100|Apolipoprotéine B|Apolipoproteína B",
    "mg/dL g/L=1884-6",
    "The main protein of low-density lipoproteins and related particles, one to each particle.",
  ],
  ["Apo B/A1 ratio|Apo B/Apo A1|Apolipoprotein B/A1 ratio", "=1874-7"],
  [
    "Lipoprotein (a)|Lp(a)|Lipoprotéine (a)|Lipoproteína (a)",
    "mg/dL mg/L g/L=10835-7; nmol/L=43583-4",
    "Lipoprotein (a), a particle that carries cholesterol and whose amount is largely inherited.",
  ],
  ["Total lipids|Lípidos totales|Lipídios totais|Lipidi totali", "mg/dL g/L"],
  ["Lp-PLA2|Lipoprotein-associated phospholipase A2", "ng/mL nmol/min/mL"],
  ["LDL particle number|LDL-P", "nmol/L"],
  ["Omega-3 index", "%"],
]);
