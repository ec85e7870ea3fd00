export { isUnit, QUANTITY_KINDS, quantityKind, sameUnit, unitKey, type QuantityKind } from "./compare-units";
export { repairUnit } from "./repair-unit";
