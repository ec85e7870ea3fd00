export { BiomarkersScreen as default } from "@/components/biomarkers/biomarkers-screen";
