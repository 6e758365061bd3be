import fc from 'fast-check';

import { encodeGguf, type MetadataEntry, type Tensor } from './gguf';

const EMBEDDING_LENGTH = 32;
const WEIGHT_SEED = 1;
const tokenTypes = { normal: 1, unknown: 2, control: 3, byte: 6 };

// Like the templates of Gemma and Mistral, this one refuses roles that do not alternate.
const CHAT_TEMPLATE = `
{%- for message in messages if message.role != 'system' %}
  {%- if (message.role == 'user') != (loop.index0 % 2 == 0) %}
    {{- raise_exception('Roles must alternate') }}
  {%- endif %}
{%- endfor %}
{%- for message in messages %}
  {{- '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}
{%- endfor %}
{%- if add_generation_prompt %}{{- '<|im_start|>assistant\\n' }}{%- endif %}`;

/** Returns a GGUF file of a one-layer Llama with random weights and a vocabulary of bytes. */
export function createRandomModel(contextLength: number) {
  const vocabulary = createVocabulary();
  const metadata: MetadataEntry[] = [
    ['general.architecture', 'string', 'llama'],
    ['llama.context_length', 'uint32', contextLength],
    ['llama.embedding_length', 'uint32', EMBEDDING_LENGTH],
    ['llama.feed_forward_length', 'uint32', EMBEDDING_LENGTH],
    ['llama.block_count', 'uint32', 1],
    ['llama.attention.head_count', 'uint32', 1],
    ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
    ['tokenizer.ggml.model', 'string', 'llama'],
    ['tokenizer.ggml.tokens', 'string', vocabulary.map(({ text }) => text)],
    ['tokenizer.ggml.token_type', 'int32', vocabulary.map(({ type }) => type)],
    // A space after each control token would not match the grammar that llama-server builds.
    ['tokenizer.ggml.add_space_prefix', 'bool', false],
    ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
  ];

  // Dimension 0 is the same in every embedding, so column 0 of the output weights acts as a bias.
  const embeddings = createRandomMatrix('token_embd', vocabulary.length);
  const outputWeights = createRandomMatrix('output', vocabulary.length);
  vocabulary.forEach(({ bias }, tokenIndex) => {
    embeddings.values[tokenIndex * EMBEDDING_LENGTH] = 1;
    outputWeights.values[tokenIndex * EMBEDDING_LENGTH] = bias;
  });

  return encodeGguf(metadata, [
    embeddings,
    outputWeights,
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map(createNormWeights),
    ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) =>
      createRandomMatrix(`blk.0.${name}`, EMBEDDING_LENGTH),
    ),
  ]);
}

function createVocabulary() {
  const controlTokens = ['<s>', '</s>', '<|im_start|>', '<|im_end|>'];
  return [
    { text: '<unk>', type: tokenTypes.unknown, bias: -10 },
    ...controlTokens.map((text) => ({ text, type: tokenTypes.control, bias: -5 })),
    // SentencePiece's symbol for a space.
    { text: '▁', type: tokenTypes.normal, bias: -10 },
    ...Array.from({ length: 256 }, (_, byte) => ({
      text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
      type: tokenTypes.byte,
      bias: getCharacterBias(String.fromCharCode(byte)),
    })),
  ];
}

/**
 * Uniformly random bytes are invalid UTF-8, which llama-server answers with status 500. A small
 * alphabet avoids that, and makes a closing quote likely enough to end the output in time.
 */
function getCharacterBias(character: string) {
  return /[f-t.,"{}[\]]/.test(character) ? 0 : -10;
}

function createRandomMatrix(name: string, rowCount: number): Tensor {
  const weightArbitrary = fc.noBias(fc.integer({ min: -100, max: 100 }));
  const weights = fc.sample(weightArbitrary, {
    seed: WEIGHT_SEED,
    numRuns: rowCount * EMBEDDING_LENGTH,
  });
  return {
    name: `${name}.weight`,
    shape: [EMBEDDING_LENGTH, rowCount],
    values: Float32Array.from(weights, (weight) => weight / 1000),
  };
}

function createNormWeights(name: string): Tensor {
  const values = new Float32Array(EMBEDDING_LENGTH).fill(1);
  return { name: `${name}.weight`, shape: [EMBEDDING_LENGTH], values };
}
