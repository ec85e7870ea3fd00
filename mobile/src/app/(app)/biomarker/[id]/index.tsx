export { BiomarkerScreen as default } from "@/components/biomarkers/biomarker-screen";
