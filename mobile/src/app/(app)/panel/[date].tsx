export { PanelScreen as default } from "@/components/timeline/panel-screen";
