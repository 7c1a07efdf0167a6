import { create, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, TensorProto_DataType as DataType } from 'onnx-buf';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { intAttribute, type Weights as Matrix } from '../../reader/src/text/models/graph';

const tensor = (name: string) => ({
  name,
  type: { value: { case: 'tensorType', value: { elemType: DataType.FLOAT } } as const },
});

/** Matrix multiplication by ONNX Runtime, with either operand transposed first if asked. */
export async function createProduct(...transposed: ('transA' | 'transB')[]) {
  const attribute = transposed.map((name) => intAttribute(name, 1));
  const model = create(ModelProtoSchema, {
    irVersion: 8n,
    opsetImport: [{ version: 13n }],
    graph: {
      node: [{ opType: 'Gemm', input: ['a', 'b'], output: ['product'], attribute }],
      input: [tensor('a'), tensor('b')],
      output: [tensor('product')],
    },
  });
  const session = await InferenceSession.create(toBinary(ModelProtoSchema, model), {
    intraOpNumThreads: 1,
  });

  return async (a: Matrix, b: Matrix): Promise<Matrix> => {
    const { product } = await session.run({
      a: new Tensor(a.values, a.shape),
      b: new Tensor(b.values, b.shape),
    });
    if (!(product?.data instanceof Float32Array)) throw new Error('There was no product.');
    return { values: product.data, shape: [...product.dims] };
  };
}
