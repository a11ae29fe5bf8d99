import {
  GGMLQuantizationType,
  GGUFValueType,
  serializeGgufMetadata,
  type GGUFTypedMetadata,
  type MetadataValue,
} from '@huggingface/gguf';
import {quantiseValues} from './quantiseValues';

const ALIGNMENT = 32;

export interface Tensor {
  name: string;
  dimensions: number[];
  values: Float32Array;
  /** Stores the values as Q4_0 instead of F32. */
  isQuantised?: boolean;
}

interface TypedValue {
  value: MetadataValue;
  type: GGUFValueType;
  subType?: GGUFValueType;
}

/** A number is encoded as UINT32. An entry whose value is null is omitted. */
export type MetadataEntries = Record<string, string | number | boolean | TypedValue | null>;

function addType(value: string | number | boolean | TypedValue): TypedValue {
  switch (typeof value) {
    case 'string':
      return {value, type: GGUFValueType.STRING};
    case 'number':
      return {value, type: GGUFValueType.UINT32};
    case 'boolean':
      return {value, type: GGUFValueType.BOOL};
    default:
      return value;
  }
}

function encodeMetadata(entries: MetadataEntries, tensorCount: number): Uint8Array {
  const typedEntries = Object.entries(entries).flatMap(([key, value]) =>
    value === null ? [] : [[key, addType(value)]],
  );
  const metadata: GGUFTypedMetadata = {
    version: addType(3),
    tensor_count: {value: BigInt(tensorCount), type: GGUFValueType.UINT64},
    ...Object.fromEntries(typedEntries),
  };
  // The tensor table follows without padding.
  return serializeGgufMetadata(metadata, {alignment: 1});
}

function encodeInteger(value: number, byteLength: number): number[] {
  return Array.from({length: byteLength}, (_, index) => Math.floor(value / 256 ** index) % 256);
}

function encodeTensorDescription(tensor: Tensor, dataOffset: number): number[] {
  const {name, dimensions, isQuantised} = tensor;
  return [
    ...encodeInteger(name.length, 8),
    ...new TextEncoder().encode(name),
    ...encodeInteger(dimensions.length, 4),
    ...dimensions.flatMap(dimension => encodeInteger(dimension, 8)),
    ...encodeInteger(isQuantised ? GGMLQuantizationType.Q4_0 : GGMLQuantizationType.F32, 4),
    ...encodeInteger(dataOffset, 8),
  ];
}

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT) * ALIGNMENT;
}

export function encodeGguf(entries: MetadataEntries, tensors: Tensor[]): Uint8Array<ArrayBuffer> {
  let dataBytes = 0;
  const placements = tensors.map(tensor => {
    const offset = dataBytes;
    const data = tensor.isQuantised
      ? quantiseValues(tensor.values)
      : new Uint8Array(tensor.values.buffer);
    dataBytes = alignOffset(offset + data.length);
    return {tensor, data, offset};
  });
  const metadata = encodeMetadata(entries, tensors.length);
  const table = placements.flatMap(({tensor, offset}) => encodeTensorDescription(tensor, offset));
  const dataOffset = alignOffset(metadata.length + table.length);

  const file = new Uint8Array(dataOffset + dataBytes);
  file.set(metadata);
  file.set(table, metadata.length);
  for (const {data, offset} of placements) {
    file.set(data, dataOffset + offset);
  }
  return file;
}
