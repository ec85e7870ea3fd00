export { ResultScreen as default } from "@/components/biomarkers/result-screen";
