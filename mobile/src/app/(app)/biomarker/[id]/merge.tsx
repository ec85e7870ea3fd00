export { MergeScreen as default } from "@/components/biomarkers/merge-screen";
