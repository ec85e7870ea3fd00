export { EditBiomarkerScreen as default } from "@/components/biomarkers/edit-biomarker-screen";
