import type { InferenceSession, Tensor } from 'onnxruntime-node';
import { nativeCall } from './nativeCall';
import { turnTelemetryOff } from './telemetry';

export interface Model {
  /** Feeds the model's only input, and returns its outputs in order. */
  run(data: Float32Array, dims: readonly number[]): Promise<Tensor[]>;
}

/** Opens an ONNX model on the calling thread alone: the pool supplies the parallelism. */
export function openModel(source: Uint8Array | string, options: InferenceSession.SessionOptions = {}): Promise<Model> {
  turnTelemetryOff();
  return nativeCall(async () => {
    const { InferenceSession, Tensor } = await import('onnxruntime-node');
    const settings = { intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 3, ...options } as const;
    const session = await (typeof source === 'string'
      ? InferenceSession.create(source, settings)
      : InferenceSession.create(source, settings));
    return {
      async run(data, dims) {
        const outputs = await nativeCall(() => session.run({ [session.inputNames[0]]: new Tensor(data, dims) }));
        return session.outputNames.map((name) => outputs[name]);
      },
    };
  });
}

/** Wraps a loader so that each worker loads a key once. A load that fails is tried again next time. */
export function loadOnce<Key, Value>(load: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
  const loaded = new Map<string, Value>();
  return async (key) => {
    const id = JSON.stringify(key);
    const value = loaded.get(id) ?? (await load(key));
    loaded.set(id, value);
    return value;
  };
}
