interface BlockLayout {
  elementCount: number;
  byteLength: number;
}

/** Indexed by ggml_type. It lists the types that the llama.cpp inside llama.rn can load. */
export const BLOCK_LAYOUTS: Record<number, BlockLayout> = {
  0: {elementCount: 1, byteLength: 4}, // F32
  1: {elementCount: 1, byteLength: 2}, // F16
  2: {elementCount: 32, byteLength: 18}, // Q4_0
  3: {elementCount: 32, byteLength: 20}, // Q4_1
  6: {elementCount: 32, byteLength: 22}, // Q5_0
  7: {elementCount: 32, byteLength: 24}, // Q5_1
  8: {elementCount: 32, byteLength: 34}, // Q8_0
  9: {elementCount: 32, byteLength: 36}, // Q8_1
  10: {elementCount: 256, byteLength: 84}, // Q2_K
  11: {elementCount: 256, byteLength: 110}, // Q3_K
  12: {elementCount: 256, byteLength: 144}, // Q4_K
  13: {elementCount: 256, byteLength: 176}, // Q5_K
  14: {elementCount: 256, byteLength: 210}, // Q6_K
  15: {elementCount: 256, byteLength: 292}, // Q8_K
  16: {elementCount: 256, byteLength: 66}, // IQ2_XXS
  17: {elementCount: 256, byteLength: 74}, // IQ2_XS
  18: {elementCount: 256, byteLength: 98}, // IQ3_XXS
  19: {elementCount: 256, byteLength: 50}, // IQ1_S
  20: {elementCount: 32, byteLength: 18}, // IQ4_NL
  21: {elementCount: 256, byteLength: 110}, // IQ3_S
  22: {elementCount: 256, byteLength: 82}, // IQ2_S
  23: {elementCount: 256, byteLength: 136}, // IQ4_XS
  24: {elementCount: 1, byteLength: 1}, // I8
  25: {elementCount: 1, byteLength: 2}, // I16
  26: {elementCount: 1, byteLength: 4}, // I32
  27: {elementCount: 1, byteLength: 8}, // I64
  28: {elementCount: 1, byteLength: 8}, // F64
  29: {elementCount: 256, byteLength: 56}, // IQ1_M
  30: {elementCount: 1, byteLength: 2}, // BF16
  34: {elementCount: 256, byteLength: 54}, // TQ1_0
  35: {elementCount: 256, byteLength: 66}, // TQ2_0
  39: {elementCount: 32, byteLength: 17}, // MXFP4
  40: {elementCount: 64, byteLength: 36}, // NVFP4
  41: {elementCount: 128, byteLength: 18}, // Q1_0
  42: {elementCount: 64, byteLength: 18}, // Q2_0
};

/** Indexed by llama_ftype, the value of general.file_type. */
export const QUANTISATION_NAMES: Record<number, string> = {
  0: 'F32',
  1: 'F16',
  2: 'Q4_0',
  3: 'Q4_1',
  7: 'Q8_0',
  8: 'Q5_0',
  9: 'Q5_1',
  10: 'Q2_K',
  11: 'Q3_K_S',
  12: 'Q3_K_M',
  13: 'Q3_K_L',
  14: 'Q4_K_S',
  15: 'Q4_K_M',
  16: 'Q5_K_S',
  17: 'Q5_K_M',
  18: 'Q6_K',
  19: 'IQ2_XXS',
  20: 'IQ2_XS',
  21: 'Q2_K_S',
  22: 'IQ3_XS',
  23: 'IQ3_XXS',
  24: 'IQ1_S',
  25: 'IQ4_NL',
  26: 'IQ3_S',
  27: 'IQ3_M',
  28: 'IQ2_S',
  29: 'IQ2_M',
  30: 'IQ4_XS',
  31: 'IQ1_M',
  32: 'BF16',
  36: 'TQ1_0',
  37: 'TQ2_0',
  38: 'MXFP4_MOE',
  39: 'NVFP4',
  40: 'Q1_0',
  41: 'Q2_0',
};
