// The phone's FormData. It must be in place before axios is loaded, as it is on a phone.
import NativeFormData from "react-native/Libraries/Network/FormData";

globalThis.FormData = jest.requireActual("expo/src/winter/FormData").installFormDataPatch(NativeFormData);
