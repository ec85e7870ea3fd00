import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { init, type Functions } from "@embedpdf/pdfium";

/** PDFium's C functions, called directly: the package's wrappers cost more than most of the calls do. */
export type Pdfium = Record<keyof Functions | "malloc" | "free", (...args: number[]) => number> & {
  /** Room for the values that a function returns through pointers. */
  out: number;
  /** These views go stale when PDFium's memory grows, so take a new one after each call. */
  bytes(pointer: number, length: number): Uint8Array;
  float(index: number): number;
  double(index: number): number;
  integer(index: number): number;
};

interface Heaps {
  HEAPU8: Uint8Array;
  HEAP32: Int32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
}

export const OUT_BYTES = 256;

async function load(): Promise<Pdfium> {
  const wasmBinary = await readFile(createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"));
  const silent = () => {};
  const module = await init({ wasmBinary, print: silent, printErr: silent });
  module.PDFiumExt_Init();
  const pdfium = module.pdfium as typeof module.pdfium & Heaps;
  const out: number = pdfium.wasmExports.malloc(OUT_BYTES);
  return {
    ...pdfium.wasmExports,
    out,
    bytes: (pointer, length) => pdfium.HEAPU8.subarray(pointer, pointer + length),
    float: (index) => pdfium.HEAPF32[out / 4 + index],
    double: (index) => pdfium.HEAPF64[out / 8 + index],
    integer: (index) => pdfium.HEAP32[out / 4 + index],
  } as Pdfium;
}

let loaded: Promise<Pdfium> | undefined;
export const loadPdfium = () => (loaded ??= load());

/** Copies bytes into PDFium's memory, with a closing zero. The caller frees them. */
export function copyIn(pdfium: Pdfium, bytes: Uint8Array) {
  const pointer = pdfium.malloc(bytes.length + 1);
  const copy = pdfium.bytes(pointer, bytes.length + 1);
  copy.set(bytes);
  copy[bytes.length] = 0;
  return pointer;
}
