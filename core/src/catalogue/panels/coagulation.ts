import { panel } from "../panel";

export const COAGULATION = panel("blood", [
  [
    "Prothrombin time|PT?|TP?|Pro time|Prothrombinzeit|Thromboplastinzeit|TPZ|Temps de Quick|Temps de prothrombine|Tiempo de protrombina|Tempo de protrombina|TAP|Protrombinetijd|Czas protrombinowy|Protrombin zamanı|PTZ",
    "s=5902-2",
    "How long plasma takes to clot after tissue factor is added.",
  ],
  [
    "Prothrombin activity|Quick|Quick-Wert|PT?|TP?|Taux de prothrombine|Actividad de protrombina|Índice de Quick|Atividade de protrombina|Attività protrombinica|Wskaźnik protrombinowy|Protrombin aktivitesi",
    "%=5894-1",
    "The prothrombin time, given as a percentage of a standard plasma's clotting activity.",
  ],
  [
    "INR|PT INR?|PT/INR?|International normalized ratio|International normalised ratio|RNI|RIN",
    "=6301-6",
    "The prothrombin time as a ratio that can be compared between laboratories.",
  ],
  [
    "aPTT|PTT|Activated partial thromboplastin time|Partial thromboplastin time|Partielle Thromboplastinzeit|TCA?|Temps de céphaline activée|TTPa|TTP|Tiempo de tromboplastina parcial|Tiempo de tromboplastina parcial activada|Tempo de tromboplastina parcial ativada|Tempo di tromboplastina parziale|Czas kaolinowo-kefalinowy|aPTZ",
    "s=14979-9",
    "How long plasma takes to clot after its contact pathway is set off.",
  ],
  ["aPTT ratio|PTT ratio|Ratio TCA|Ratio TTPa"],
  [
    "Thrombin time|TT?|Thrombinzeit|TZ|Temps de thrombine|Tiempo de trombina|Tempo de trombina|Czas trombinowy|Trombin zamanı",
    "s=3243-3",
  ],
  [
    "Fibrinogen|FIB|Fibrinogène|Fibrinógeno|Fibrinogênio|Fibrinogeen|Fibrynogen|Fibrinojen",
    "mg/dL g/L=3255-7",
    "Fibrinogen, the protein from which the mesh of a blood clot is made.",
  ],
  [
    "D-dimer|D-Dimere|Dímero D|D-dimero|D-dimeer|D-dimery",
    "ng/mL µg/mL mg/L",
    "A fragment that is left when the body breaks down a blood clot.",
  ],
  ["Antithrombin|Antithrombin III|AT III|Antithrombine|Antitrombina|Antitrombina III|Antytrombina III", "%=27811-9"],
  ["Protein C|Protein C activity|Protéine C|Proteína C|Białko C", "%"],
  ["Protein S|Protein S activity|Protéine S|Proteína S|Białko S", "%"],
  ["Factor VIII|Factor VIII activity|Faktor VIII|Facteur VIII|Fator VIII|Fattore VIII", "%=3209-4; IU/dL"],
  ["Factor V|Faktor V|Facteur V|Fator V|Fattore V", "%"],
  ["Von Willebrand factor antigen|vWF antigen|vWF Ag|Von-Willebrand-Faktor-Antigen", "% IU/dL"],
  ["Anti-Xa|Anti-factor Xa|Activité anti-Xa", "IU/mL"],
  ["Lupus anticoagulant|Lupus-Antikoagulans|Anticoagulant lupique|Anticoagulante lúpico"],
  ["Bleeding time|Blutungszeit|Temps de saignement|Tiempo de sangría|Tempo de sangramento|Kanama zamanı", "min"],
  ["Clotting time|Coagulation time|Tiempo de coagulación|Tempo de coagulação|Pıhtılaşma zamanı", "min"],
]);
