export { PagePictures as Original } from "./page-pictures";
