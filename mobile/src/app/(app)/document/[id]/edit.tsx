export { EditDocumentScreen as default } from "@/components/documents/edit-document-screen";
