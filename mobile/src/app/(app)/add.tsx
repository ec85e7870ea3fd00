export { AddScreen as default } from "@/components/capture/add-screen";
