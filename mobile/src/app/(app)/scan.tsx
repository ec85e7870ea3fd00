export { ScanScreen as default } from "@/components/capture/scan-screen";
