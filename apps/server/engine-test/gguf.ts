// Encodes the subset of GGUF version 3 that the test model needs. All numbers are little-endian.

const GGUF_VERSION = 3;
const ALIGNMENT = 32;
const FLOAT32_TENSOR_TYPE = 0;
const valueTypes = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };

type ScalarType = Exclude<keyof typeof valueTypes, 'array'>;
type Scalar = string | number | boolean;

export type MetadataEntry = [key: string, type: ScalarType, value: Scalar | Scalar[]];

export interface Tensor {
  name: string;
  /** The length of a row comes first. */
  shape: number[];
  values: Float32Array;
}

export function encodeGguf(metadata: MetadataEntry[], tensors: Tensor[]) {
  const header = [
    Buffer.from('GGUF'),
    encodeScalar('uint32', GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata.flatMap(encodeMetadataEntry),
  ];
  const dataBlocks = [];
  let dataOffset = 0;
  for (const { name, shape, values } of tensors) {
    header.push(
      encodeScalar('string', name),
      encodeScalar('uint32', shape.length),
      ...shape.map(encodeUint64),
      encodeScalar('uint32', FLOAT32_TENSOR_TYPE),
      encodeUint64(dataOffset),
    );
    const dataBlock = padToAlignment(Buffer.from(values.buffer));
    dataBlocks.push(dataBlock);
    dataOffset += dataBlock.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...dataBlocks]);
}

function encodeMetadataEntry([key, type, value]: MetadataEntry) {
  const encodedKey = encodeScalar('string', key);
  const encodedType = encodeScalar('uint32', valueTypes[type]);
  if (!Array.isArray(value)) return [encodedKey, encodedType, encodeScalar(type, value)];
  return [
    encodedKey,
    encodeScalar('uint32', valueTypes.array),
    encodedType,
    encodeUint64(value.length),
    ...value.map((item) => encodeScalar(type, item)),
  ];
}

function encodeScalar(type: ScalarType, value: Scalar) {
  if (typeof value === 'string') {
    return Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
  }
  if (typeof value === 'boolean') return Buffer.of(Number(value));
  return Buffer.from((type === 'float32' ? Float32Array : Int32Array).of(value).buffer);
}

function encodeUint64(value: number) {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function padToAlignment(buffer: Buffer) {
  return Buffer.concat([buffer], Math.ceil(buffer.length / ALIGNMENT) * ALIGNMENT);
}
